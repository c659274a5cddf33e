import { useContext, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { FocusedFieldContext } from './ScrollArea';
import { UiText } from './UiText';
import { DARK_PALETTE, type Palette } from '../config/colors';
import { MAX_FIELD_LENGTH } from '../config/limits';
import { RADIUS, SPACE } from '../config/spacing';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from '../config/typography';
import { usePalette, useStyles } from '../context/AppearanceContext';
import { useIsCovered } from '../context/LayerContext';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  readonly label: string;
  readonly testID: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** A longer input is refused whole, with a message, and never cut short. */
  readonly lengthLimit?: number;
  readonly error?: string;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  lengthLimit = MAX_FIELD_LENGTH,
  onChangeText,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const isCovered = useIsCovered();
  const fieldRef = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const [wasTooLong, setWasTooLong] = useState(false);
  const errorMessage = wasTooLong ? t('common.too_long', { limit: lengthLimit }) : error;
  // The font follows the app's language, not the text: changing it would end an IME composition.
  const fontFamily = FONT_FAMILIES[i18n.language === 'ja' ? 'japanese' : 'latin'].regular;
  useAnnouncement(errorMessage);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    if (hasFocus) focusedFieldRef.current = fieldRef.current;
    else if (focusedFieldRef.current === fieldRef.current) focusedFieldRef.current = null;
  }

  function handleChangeText(text: string): void {
    setWasTooLong(text.length > lengthLimit);
    if (text.length <= lengthLimit) onChangeText(text);
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <UiText aria-hidden variant="captionBold">
        {label}
      </UiText>
      <TextInput
        {...props}
        aria-label={label}
        tabIndex={isCovered ? -1 : 0}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={palette === DARK_PALETTE ? 'dark' : 'light'}
        placeholderTextColor={palette.textTertiary}
        onChangeText={handleChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[
          styles.input,
          { fontFamily },
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {errorMessage !== undefined && (
        <Row testID={`${props.testID}-error`}>
          <Icon name="alert-circle" color="danger" size={18} />
          <UiText variant="caption" color="danger">
            {errorMessage}
          </UiText>
        </Row>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: SPACE.xs },
    input: {
      minHeight: 56,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.md,
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: palette.inputEdge,
      backgroundColor: palette.card,
      color: palette.text,
      fontSize: TYPE_SCALE.body.size,
    },
    focused: {
      outlineWidth: 2,
      outlineStyle: 'solid',
      outlineColor: palette.primary,
      outlineOffset: -1,
    },
    invalid: { borderColor: palette.danger },
  });

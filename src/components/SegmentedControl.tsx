import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { UiText } from './UiText';
import type { Palette } from '../config/colors';
import { RADIUS, SPACE } from '../config/spacing';
import { useStyles } from '../context/AppearanceContext';

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  /** Each segment's ID is this, a hyphen and its value in kebab case. */
  readonly testID: string;
  readonly options: readonly Value[];
  readonly getOptionLabel: (option: Value) => string;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  isLabelHidden,
  testID,
  options,
  getOptionLabel,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <UiText variant="captionBold">{label}</UiText>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              label={getOptionLabel(option)}
              testID={`${testID}-${toKebabCase(String(option))}`}
              disabled={disabled}
              onPress={() => !isSelected && onChange(option)}
              style={[styles.segment, isSelected && styles.thumb]}
            >
              <UiText
                variant={isSelected ? 'captionBold' : 'caption'}
                color={isSelected ? 'onTint' : 'textSecondary'}
                isCentered
              >
                {getOptionLabel(option)}
              </UiText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function toKebabCase(text: string): string {
  return text.replace(/[_.]|(?=[A-Z])/g, '-').toLowerCase();
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: SPACE.xs },
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 2,
      borderRadius: RADIUS.md + 2,
      backgroundColor: palette.track,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: SPACE.sm,
      borderRadius: RADIUS.md,
      borderWidth: 1,
      borderColor: palette.transparent,
    },
    thumb: { backgroundColor: palette.thumb, borderColor: palette.inputEdge },
  });

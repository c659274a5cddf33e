import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Fill } from './Layout';
import { UiText } from './UiText';
import type { ColorToken, Palette } from '../config/colors';
import { SPACE } from '../config/spacing';
import { MAX_FONT_SCALE } from '../config/typography';
import { usePalette, useStyles } from '../context/AppearanceContext';
import { useIsCovered } from '../context/LayerContext';
import { clamp } from '../lib/math';

interface ScreenFrameProps extends PropsWithChildren {
  /** Fills the home-bar inset, so that a bottom bar seems to extend under it. */
  readonly bottomColor?: ColorToken;
}

/** Keeps a screen clear of the system bars and the keyboard. Sheets are rendered beside it. */
export function ScreenFrame({ bottomColor = 'page', children }: ScreenFrameProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Fill
      role="main"
      collapsable={false}
      aria-hidden={useIsCovered()}
      style={{ backgroundColor: palette.page }}
    >
      <KeyboardAvoidingView behavior="padding" style={useStyles(createStyles).fill}>
        <View style={{ height: insets.top, backgroundColor: palette.header }} />
        <Fill style={{ paddingLeft: insets.left, paddingRight: insets.right }}>{children}</Fill>
      </KeyboardAvoidingView>
      <View style={{ height: insets.bottom, backgroundColor: palette[bottomColor] }} />
    </Fill>
  );
}

interface ScreenHeaderProps {
  readonly title: string;
  /** Shows a Back button with this ID. */
  readonly backTestID?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  backTestID,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {backTestID !== undefined && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            testID={backTestID}
            onPress={navigation.goBack}
          />
        )}
        {leading}
      </View>
      <UiText role="heading" variant="bodyBold" numberOfLines={Math.round(fontScale)} isCentered>
        {title}
      </UiText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      minHeight: 54,
      paddingHorizontal: SPACE.sm,
      paddingVertical: SPACE.xs,
      borderBottomWidth: 1,
      borderBottomColor: palette.headerRule,
      backgroundColor: palette.header,
    },
    side: { flexDirection: 'row', flexGrow: 1, minWidth: 76 },
    trailing: { justifyContent: 'flex-end' },
  });

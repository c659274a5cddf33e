import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UiText } from './UiText';
import type { ColorToken } from '../config/colors';
import { useInitialFocus } from '../hooks/useInitialFocus';

interface OverlayTitleProps {
  readonly title: string;
  readonly color?: ColorToken;
  readonly isCentered?: boolean;
  readonly takesFocus?: boolean;
}

/** The focus starts on the title and not on a button, so that one press too many confirms nothing. */
export function OverlayTitle({
  title,
  color,
  isCentered,
  takesFocus,
}: OverlayTitleProps): ReactElement {
  const ref = useInitialFocus(takesFocus);
  return (
    <View ref={ref} accessible role="heading" style={styles.title}>
      <UiText variant="subheading" color={color} isCentered={isCentered}>
        {title}
      </UiText>
    </View>
  );
}

const styles = StyleSheet.create({ title: { outlineWidth: 0, outlineStyle: 'solid' } });

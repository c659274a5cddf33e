import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '../config/colors';
import {
  FONT_FAMILIES,
  LINE_HEIGHT_RATIO,
  MAX_FONT_SCALE,
  TYPE_SCALE,
  type TypeVariant,
} from '../config/typography';
import { usePalette } from '../context/AppearanceContext';
import { containsJapanese, splitByScript } from '../lib/text/language';

interface UiTextProps extends TextProps {
  readonly children: string;
  readonly variant?: TypeVariant;
  readonly color?: ColorToken;
  readonly isCentered?: boolean;
}

/** React Native takes one font family per text view, so Japanese runs are nested in their own. */
export function UiText({
  children,
  variant = 'small',
  color = 'text',
  isCentered,
  style,
  ...props
}: UiTextProps): ReactElement {
  const palette = usePalette();
  const { size, weight } = TYPE_SCALE[variant];
  const textStyle: TextStyle = {
    color: palette[color],
    fontFamily: FONT_FAMILIES.latin[weight],
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_RATIO,
    textAlign: isCentered ? 'center' : 'left',
    flexShrink: 1,
  };
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} style={[textStyle, style]}>
      {splitByScript(children).map((run, index) =>
        containsJapanese(run) ? (
          <Text key={index} style={{ fontFamily: FONT_FAMILIES.japanese[weight] }}>
            {run}
          </Text>
        ) : (
          run
        ),
      )}
    </Text>
  );
}

export function HelpText(props: Omit<UiTextProps, 'variant' | 'color'>): ReactElement {
  return <UiText {...props} variant="caption" color="textSecondary" />;
}

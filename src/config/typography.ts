export type FontWeightName = 'regular' | 'medium' | 'semibold' | 'bold';

/** One bundled file per weight, because Android cannot select a weight within a loaded family. */
export const FONT_FAMILIES: Record<'latin' | 'japanese', Record<FontWeightName, string>> = {
  latin: {
    regular: 'Lexend_400Regular',
    medium: 'Lexend_500Medium',
    semibold: 'Lexend_600SemiBold',
    bold: 'Lexend_700Bold',
  },
  japanese: {
    regular: 'BIZUDGothic_400Regular',
    medium: 'BIZUDGothic_400Regular',
    semibold: 'BIZUDGothic_700Bold',
    bold: 'BIZUDGothic_700Bold',
  },
};

export const LINE_HEIGHT_RATIO = 1.5;
/** The system text size is followed up to the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

export const TYPE_SCALE = {
  figure: { size: 40, weight: 'bold' },
  title: { size: 24, weight: 'bold' },
  heading: { size: 22, weight: 'semibold' },
  subheading: { size: 20, weight: 'semibold' },
  body: { size: 18, weight: 'regular' },
  bodyBold: { size: 18, weight: 'bold' },
  small: { size: 16, weight: 'regular' },
  smallBold: { size: 16, weight: 'semibold' },
  caption: { size: 14, weight: 'regular' },
  captionBold: { size: 14, weight: 'bold' },
  label: { size: 12, weight: 'medium' },
  badge: { size: 12, weight: 'bold' },
} satisfies Record<string, { size: number; weight: FontWeightName }>;

export type TypeVariant = keyof typeof TYPE_SCALE;

const MODE_INDEPENDENT_COLORS = {
  highlight: '#FDE047',
  highlightText: '#0F172A',
  highlightEdge: '#A16207',
  gradientStart: '#003B7A',
  gradientMiddle: '#004A9A',
  gradientEnd: '#1E54B8',
  onGradient: '#FFFFFF',
  gradientTrack: '#FFFFFF33',
  scrim: '#00000066',
  shadow: '#0F172A12',
  transparent: '#00000000',
};

export const LIGHT_PALETTE = {
  ...MODE_INDEPENDENT_COLORS,
  page: '#F3F5FB',
  header: '#F3F5FB',
  headerRule: '#005AB41F',
  card: '#FFFFFF',
  border: '#E5E7EB',
  track: '#E8EBF2',
  thumb: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#5B6472',
  textTertiary: '#667085',
  primary: '#005AB4',
  onPrimary: '#FFFFFF',
  tint: '#DBEAFE',
  onTint: '#005AB4',
  successText: '#155724',
  successFill: '#D4EDDA',
  warningText: '#856404',
  warningFill: '#FFF3CD',
  errorText: '#721C24',
  errorFill: '#F8D7DA',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  done: '#047857',
  inputEdge: '#7C8798',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...MODE_INDEPENDENT_COLORS,
  page: '#020617',
  header: '#0F172A',
  headerRule: '#60A5FA29',
  card: '#1E293B',
  border: '#334155',
  track: '#0F172A',
  thumb: '#334155',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  textTertiary: '#8594AA',
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  tint: '#1E3A8A',
  onTint: '#93C5FD',
  successText: '#90EE90',
  successFill: '#1E3A1E',
  warningText: '#FFB84D',
  warningFill: '#3A2E1E',
  errorText: '#FF6B6B',
  errorFill: '#3A1E1E',
  danger: '#FF6B6B',
  onDanger: '#0F172A',
  done: '#10B981',
  inputEdge: '#8594AA',
};

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export const TONE_TOKENS: Record<Tone, { fill: ColorToken; text: ColorToken }> = {
  info: { fill: 'tint', text: 'onTint' },
  success: { fill: 'successFill', text: 'successText' },
  warning: { fill: 'warningFill', text: 'warningText' },
  error: { fill: 'errorFill', text: 'errorText' },
  neutral: { fill: 'track', text: 'textSecondary' },
};

/** The reading page's papers. Text and marks on each use the palette named beside it. */
export const PAPERS = {
  cream: { background: '#FBF3DC', palette: LIGHT_PALETTE },
  green: { background: '#E4F2E3', palette: LIGHT_PALETTE },
  blue: { background: '#E2EEFB', palette: LIGHT_PALETTE },
  dark: { background: '#111827', palette: DARK_PALETTE },
};

import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { useSettings } from './ServicesContext';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../config/colors';

const PaletteContext = createContext(LIGHT_PALETTE);
const ReduceMotionContext = createContext(false);
const styleCaches = new Map<Palette, WeakMap<object, unknown>>([
  [LIGHT_PALETTE, new WeakMap()],
  [DARK_PALETTE, new WeakMap()],
]);

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme();
  const [reducesMotion, setReducesMotion] = useState(false);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducesMotion,
    );
    return () => subscription.remove();
  }, []);

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <ReduceMotionContext value={reducesMotion}>{children}</ReduceMotionContext>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}

/** Runs a component's style factory once per palette, however many instances are mounted. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  return getCachedStyles(usePalette(), createStyles);
}

function getCachedStyles<Styles>(
  palette: Palette,
  createStyles: (palette: Palette) => Styles,
): Styles {
  const cache = styleCaches.get(palette);
  const styles = (cache?.get(createStyles) as Styles | undefined) ?? createStyles(palette);
  cache?.set(createStyles, styles);
  return styles;
}

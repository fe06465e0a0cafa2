import { PALETTES } from '@safety/core/palette';
import type { Direction } from '@safety/core/text-direction';
import { useFonts } from 'expo-font';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FONT_ASSETS } from './assets';
import { ThemeContext, useTheme, type Theme } from './theme';
import { createTypography } from './typography';

/** Renders `children` without waiting for the fonts, so that nothing delays the SOS button. */
export function ThemeProvider({
  direction,
  children,
}: PropsWithChildren<{ direction: Direction }>): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const theme = useMemo(
    (): Theme => ({
      scheme,
      direction,
      colors: PALETTES[scheme],
      typography: createTypography(direction, areFontsLoaded),
    }),
    [scheme, direction, areFontsLoaded],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Applies the dark palette in both color schemes, as headers and the tab bar do. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactNode {
  const parentTheme = useTheme();
  const theme = useMemo(
    (): Theme => ({ ...parentTheme, scheme: 'dark', colors: PALETTES.dark }),
    [parentTheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

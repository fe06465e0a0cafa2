import { PALETTES, type ColorScheme, type Palette, type Tone } from '@safety/core/palette';
import type { Direction } from '@safety/core/text-direction';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { createTypography, type Typography } from './typography';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER_RADIUS = 4;
export const TOUCH_TARGET = 48;
export const PRESSED_STYLE = { opacity: 0.65 } as const;
export const DISABLED_STYLE = { opacity: 0.45 } as const;

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  typography: Typography;
  direction: Direction;
}

/** The color of text or an icon. */
export type ContentColor = Tone | 'primary' | 'secondary';

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: PALETTES.light,
  typography: createTypography('ltr', false),
  direction: 'ltr',
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function resolveColor(colors: Palette, color: ContentColor): string {
  if (color === 'primary') return colors.text;
  return color === 'secondary' ? colors.secondaryText : colors.tones[color].main;
}

/** Returns a hook that builds the style sheet once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const cachedStyles = stylesByTheme.get(theme);
    if (cachedStyles) return cachedStyles;
    const styles = StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

import {
  colorsTuple,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  type VariantColorsResolver,
} from '@mantine/core';
import { ALARM_COLORS, PALETTES, type Palette, type Tone } from '@safety/core/palette';
import { kebabCase, mapValues } from 'es-toolkit';

function listColorVariables({ tones, ...surfaces }: Palette): Record<string, string> {
  const variables: Record<string, string> = {};
  for (const [name, color] of Object.entries(surfaces)) variables[`--color-${kebabCase(name)}`] = color;
  for (const [tone, { main, onMain, tint }] of Object.entries(tones)) {
    variables[`--color-${tone}`] = main;
    variables[`--color-${tone}-on`] = onMain;
    variables[`--color-${tone}-tint`] = tint;
  }
  return variables;
}

const DARK_VARIABLES = listColorVariables(PALETTES.dark);

/** `light-dark()` follows the CSS `color-scheme`: the device's by default, dark on the bezel, light in print. */
const COLOR_VARIABLES = mapValues(
  listColorVariables(PALETTES.light),
  (lightColor, name) => `light-dark(${lightColor}, ${DARK_VARIABLES[name] ?? lightColor})`,
);

/** Mantine's components pick grays by index: hovers, then borders, then text. */
const GRAY_SCALE = colorsTuple(
  [
    'neutral-tint',
    'neutral-tint',
    'divider',
    'divider',
    'outline',
    'secondary-text',
    'secondary-text',
    'secondary-text',
    'text',
    'text',
  ].map((name) => `var(--color-${name})`),
);

/** A `color` or `c` prop takes a tone's name. */
export const THEME_COLORS: Record<Tone | 'gray', MantineColorsTuple> = {
  ...mapValues(PALETTES.light.tones, (_colors, tone) => colorsTuple(`var(--color-${tone})`)),
  gray: GRAY_SCALE,
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    ...COLOR_VARIABLES,
    '--color-alarm': ALARM_COLORS.fill,
    '--color-alarm-on': ALARM_COLORS.text,
  },
  light: { '--mantine-color-error': 'var(--color-danger)' },
  dark: {},
});

export const resolveVariantColors: VariantColorsResolver = ({ color = 'accent', variant }) => {
  const tone = color in PALETTES.light.tones ? color : 'neutral';
  const main = `var(--color-${tone})`;
  const subtle = {
    background: 'transparent',
    hover: `var(--color-${tone}-tint)`,
    color: main,
    border: '1px solid transparent',
  };
  switch (variant) {
    case 'filled':
      return {
        ...subtle,
        background: main,
        hover: `color-mix(in srgb, ${main} 82%, var(--color-text))`,
        color: `var(--color-${tone}-on)`,
      };
    case 'outline':
      return { ...subtle, border: `1px solid ${main}` };
    case 'light':
      return { ...subtle, background: subtle.hover };
    case 'default':
      return {
        background: 'var(--color-panel)',
        hover: 'var(--color-neutral-tint)',
        color: 'var(--color-text)',
        border: '1px solid var(--color-outline)',
      };
    default:
      return subtle;
  }
};

/** Inline style that binds `--tone`, `--tone-on` and `--tone-tint` for an element's style sheet. */
export function getToneStyle(tone: Tone): Record<string, string> {
  return {
    '--tone': `var(--color-${tone})`,
    '--tone-on': `var(--color-${tone}-on)`,
    '--tone-tint': `var(--color-${tone}-tint)`,
  };
}

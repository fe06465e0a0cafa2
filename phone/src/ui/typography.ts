import type { Direction } from '@safety/core/text-direction';
import { mapValues } from 'es-toolkit';
import type { TextStyle } from 'react-native';
import type { FONT_ASSETS } from './assets';

export type TextVariant =
  'readout' | 'figures' | 'title' | 'heading' | 'body' | 'strong' | 'small' | 'smallStrong' | 'caption';
export type Typography = Record<TextVariant, TextStyle>;

interface TypeStyle extends TextStyle {
  fontFamily: keyof typeof FONT_ASSETS;
  fontSize: number;
  lineHeight: number;
}

const MIN_ARABIC_FONT_SIZE = 13;

/** These keep B612, whose figures are tabular, and run left to right in every language. */
const NUMERIC_VARIANTS: TextVariant[] = ['readout', 'figures'];

const TYPE_SCALE: Record<TextVariant, TypeStyle> = {
  readout: { fontFamily: 'B612-Bold', fontSize: 48, lineHeight: 56 },
  figures: { fontFamily: 'B612-Bold', fontSize: 15, lineHeight: 22 },
  title: { fontFamily: 'B612-Bold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'B612-Bold', fontSize: 17, lineHeight: 24 },
  body: { fontFamily: 'B612-Regular', fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: 'B612-Bold', fontSize: 15, lineHeight: 22 },
  small: { fontFamily: 'B612-Regular', fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: 'B612-Bold', fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: 'B612-Bold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** The system's typeface is used until the fonts have loaded, and for Arabic, which B612 does not cover. */
export function createTypography(direction: Direction, areFontsLoaded: boolean): Typography {
  return mapValues(TYPE_SCALE, ({ fontFamily, fontSize, lineHeight, ...latinStyle }, variant): TextStyle => {
    const fontWeight = fontFamily === 'B612-Regular' ? 'normal' : 'bold';
    if (direction === 'rtl' && !NUMERIC_VARIANTS.includes(variant))
      return {
        fontSize: Math.max(fontSize, MIN_ARABIC_FONT_SIZE),
        lineHeight: lineHeight + 2,
        fontWeight,
        writingDirection: 'rtl',
      };
    const font: TextStyle = areFontsLoaded ? { fontFamily } : { fontWeight };
    return { fontSize, lineHeight, writingDirection: 'ltr', ...font, ...latinStyle };
  });
}

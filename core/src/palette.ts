import type { Severity } from './incidents/records';

export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'accent' | 'safe' | 'caution' | 'danger';

export interface ToneColors {
  /** Text, icons and outlines on a ground, panel or `tint`; also the solid fill. */
  main: string;
  /** Text on `main`. */
  onMain: string;
  tint: string;
}

export interface Palette {
  ground: string;
  panel: string;
  divider: string;
  /** The border of a control, at a contrast of 3:1 or more. */
  outline: string;
  text: string;
  secondaryText: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    ground: '#ECEFF1',
    panel: '#FFFFFF',
    divider: '#CBD3D9',
    outline: '#758390',
    text: '#0E161D',
    secondaryText: '#4A5865',
    tones: {
      neutral: { main: '#4A5865', onMain: '#FFFFFF', tint: '#E1E6EA' },
      accent: { main: '#00657F', onMain: '#FFFFFF', tint: '#DCF1F7' },
      safe: { main: '#0B6B35', onMain: '#FFFFFF', tint: '#DFF4E6' },
      caution: { main: '#855000', onMain: '#FFFFFF', tint: '#FFF0CF' },
      danger: { main: '#BE1420', onMain: '#FFFFFF', tint: '#FDE7E6' },
    },
  },
  dark: {
    ground: '#090D11',
    panel: '#131A21',
    divider: '#2A3640',
    outline: '#667685',
    text: '#EDF2F6',
    secondaryText: '#9DACB9',
    tones: {
      neutral: { main: '#9DACB9', onMain: '#090D11', tint: '#1F2932' },
      accent: { main: '#4FD2F2', onMain: '#04141A', tint: '#0C2A34' },
      safe: { main: '#4ADE80', onMain: '#04170B', tint: '#0E2A1A' },
      caution: { main: '#FFB830', onMain: '#1C1200', tint: '#30240A' },
      danger: { main: '#FF7066', onMain: '#1F0402', tint: '#361311' },
    },
  },
};

/** The SOS button and emergency banners, the same in both color schemes. */
export const ALARM_COLORS = { fill: '#D0171F', text: '#FFFFFF' };

export const SEVERITY_COLORS: Record<Severity, { fill: string; text: string }> = {
  1: { fill: '#A9B3BC', text: '#0E161D' },
  2: { fill: '#FFD633', text: '#0E161D' },
  3: { fill: '#FF8F1F', text: '#0E161D' },
  4: { fill: '#D91F26', text: '#FFFFFF' },
  5: { fill: '#7A0C14', text: '#FFFFFF' },
};

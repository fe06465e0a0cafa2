import '@fontsource/b612-mono/700.css';
import '@fontsource/b612/400.css';
import '@fontsource/b612/700.css';
import { PALETTES, type Palette } from '@safety/core/palette';
import { createRoot } from 'react-dom/client';
import { followDemoEvents } from './demo-store';
import { Page } from './page';
import './page.css';

const COLOR_VARIABLES: Record<string, (palette: Palette) => string> = {
  ground: (palette) => palette.ground,
  panel: (palette) => palette.panel,
  divider: (palette) => palette.divider,
  outline: (palette) => palette.outline,
  text: (palette) => palette.text,
  secondary: (palette) => palette.secondaryText,
  accent: ({ tones }) => tones.accent.main,
  'on-accent': ({ tones }) => tones.accent.onMain,
  caution: ({ tones }) => tones.caution.main,
  'caution-tint': ({ tones }) => tones.caution.tint,
};

for (const [name, getColor] of Object.entries(COLOR_VARIABLES)) {
  const value = `light-dark(${getColor(PALETTES.light)}, ${getColor(PALETTES.dark)})`;
  document.documentElement.style.setProperty(`--${name}`, value);
}

followDemoEvents();
createRoot(document.getElementById('root') as HTMLElement).render(<Page />);

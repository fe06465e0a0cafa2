import { PALETTES, type Palette } from '@safety/core/palette';
import { Cross, FireExtinguisher, Fuel, Hospital, Plane, ShieldCheck } from 'lucide-static';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { LandmarkKind } from '../basemap-schema';

const VIEW_BOX_SIZE = 24;
const ICON_SIZE = 16;

function drawIcons({ panel }: Palette): Record<LandmarkKind | 'town' | 'capital', string> {
  return {
    town: `<circle cx="12" cy="12" r="3.5" fill="${panel}" stroke="currentColor" stroke-width="1.5"/>`,
    capital: `<rect x="7" y="7" width="10" height="10" fill="currentColor" stroke="${panel}" stroke-width="1.5"/>`,
    hospital: Hospital,
    clinic: Cross,
    police: ShieldCheck,
    fire_station: FireExtinguisher,
    fuel: Fuel,
    aerodrome: Plane,
  };
}

async function writeSprite(baseName: string, palette: Palette, pixelRatio: number): Promise<void> {
  const icons = Object.entries(drawIcons(palette));
  const size = ICON_SIZE * pixelRatio;
  const groups = icons.map(
    ([, icon], index) => `<g transform="translate(${index * VIEW_BOX_SIZE})">${icon}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${icons.length * size}" height="${size}"
    viewBox="0 0 ${icons.length * VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}" color="${palette.secondaryText}">
    ${groups.join('')}</svg>`;
  const entries = icons.map(([name], index) => [
    name,
    { x: index * size, y: 0, width: size, height: size, pixelRatio },
  ]);
  await sharp(Buffer.from(svg)).toFile(`${baseName}.png`);
  await writeFile(`${baseName}.json`, JSON.stringify(Object.fromEntries(entries)));
}

export async function writeSprites(): Promise<void> {
  for (const [colorScheme, palette] of Object.entries(PALETTES)) {
    await writeSprite(colorScheme, palette, 1);
    await writeSprite(`${colorScheme}@2x`, palette, 2);
  }
}

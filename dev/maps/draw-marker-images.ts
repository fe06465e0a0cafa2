import { SEVERITIES, type InvolvedParty, type Severity } from '@safety/core/incidents/records';
import { ALARM_COLORS, PALETTES, SEVERITY_COLORS } from '@safety/core/palette';
import * as icons from 'lucide-static';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';
import sharp from 'sharp';

interface Drawing {
  width: number;
  height: number;
  elements: string[];
}

const OUTPUT_URL = new URL('../../core/src/maps/marker-images.generated.json', import.meta.url);
const SCALE = 3;
const { panel: WHITE, text: INK, tones } = PALETTES.light;

const PARTY_ICONS: Record<InvolvedParty, string> = {
  security_forces: icons.Shield,
  criminal_group: icons.VenetianMask,
  armed_group: icons.Swords,
  civilians: icons.Users,
  protesters: icons.Megaphone,
  unknown: icons.CircleQuestionMark,
  other: icons.Ellipsis,
};

const fontPath = createRequire(import.meta.url).resolve('@fontsource/b612/files/b612-latin-700-normal.woff');
const font = opentype.parse(new Uint8Array(await readFile(fontPath)).buffer);

function drawDigit(digit: number, centerX: number, centerY: number, fontSize: number, color: string): string {
  const path = font.getPath(String(digit), 0, 0, fontSize);
  const { x1, x2, y1, y2 } = path.getBoundingBox();
  const translation = `${centerX - (x1 + x2) / 2} ${centerY - (y1 + y2) / 2}`;
  return `<path d="${path.toPathData(2)}" fill="${color}" transform="translate(${translation})"/>`;
}

function drawIcon(icon: string, center: number, size: number, color: string): string {
  const offset = center - size / 2;
  return `<g color="${color}" transform="translate(${offset} ${offset}) scale(${size / 24})">${icon}</g>`;
}

function drawPlate(size: number, cornerRadius: number, fill: string, strokeWidth = 1.5): string {
  const inset = strokeWidth / 2;
  const side = size - strokeWidth;
  return `<rect x="${inset}" y="${inset}" width="${side}" height="${side}" rx="${cornerRadius}"
    fill="${fill}" stroke="${WHITE}" stroke-width="${strokeWidth}"/>`;
}

function drawOutlinedPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}" stroke="${WHITE}" stroke-width="1.5" stroke-linejoin="round"/>`;
}

function drawPin(severity: Severity): Drawing {
  const { fill, text } = SEVERITY_COLORS[severity];
  const outline = 'M5 1h20q4 0 4 4v20q0 4-4 4h-5l-5 7-5-7h-5q-4 0-4-4v-20q0-4 4-4z';
  return {
    width: 30,
    height: 37,
    elements: [drawOutlinedPath(outline, fill), drawDigit(severity, 15, 15, 19, text)],
  };
}

function drawBadge(severity: Severity): Drawing {
  const { fill, text } = SEVERITY_COLORS[severity];
  return {
    width: 16,
    height: 16,
    elements: [drawPlate(16, 2, fill, 1), drawDigit(severity, 8, 8, 11, text)],
  };
}

function drawIconPlate(icon: string, size: number, cornerRadius: number, fill: string): Drawing {
  const strokeWidth = size / 18;
  return {
    width: size,
    height: size,
    elements: [
      drawPlate(size, cornerRadius, fill, strokeWidth),
      drawIcon(icon, size / 2, size * 0.66, WHITE),
    ],
  };
}

const drawings: Record<string, Drawing> = {
  'poi-site': drawIconPlate(icons.MapPin, 26, 4, tones.accent.main),
  'poi-office': drawIconPlate(icons.Building2, 26, 4, tones.accent.main),
  'poi-hazard': {
    width: 32,
    height: 32,
    elements: [
      drawOutlinedPath('M16 1l15 15-15 15-15-15z', INK),
      `<g transform="translate(0 -1)">${drawIcon(icons.TriangleAlert, 16, 15, PALETTES.dark.tones.caution.main)}</g>`,
    ],
  },
  'assembly-point': drawIconPlate(icons.Flag, 26, 4, tones.safe.main),
  geofence: {
    width: 26,
    height: 26,
    elements: [drawPlate(26, 4, tones.accent.tint), drawIcon(icons.Pentagon, 13, 19, tones.accent.main)],
  },
  person: drawIconPlate(icons.User, 26, 13, tones.neutral.main),
  emergency: drawIconPlate(icons.Siren, 32, 16, ALARM_COLORS.fill),
};
for (const severity of SEVERITIES) {
  drawings[`pin-${severity}`] = drawPin(severity);
  drawings[`badge-${severity}`] = drawBadge(severity);
}
for (const [party, icon] of Object.entries(PARTY_ICONS)) {
  drawings[`party-${party}`] = drawIconPlate(icon, 21, 2, INK);
}
for (let digit = 0; digit <= 9; digit++) {
  drawings[`digit-${digit}`] = { width: 10, height: 14, elements: [drawDigit(digit, 5, 7, 13, INK)] };
}

const images: Record<string, unknown> = {};
for (const [name, { width, height, elements }] of Object.entries(drawings)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * SCALE}" height="${height * SCALE}"
    viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
  const png = await sharp(Buffer.from(svg)).png({ palette: true }).toBuffer();
  images[name] = { width, height, scale: SCALE, uri: `data:image/png;base64,${png.toString('base64')}` };
}
await writeFile(OUTPUT_URL, `${JSON.stringify(images, null, 2)}\n`);

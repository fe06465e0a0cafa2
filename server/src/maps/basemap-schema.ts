import { range } from 'es-toolkit';

/** A map enlarges the tiles of this zoom for all higher ones. */
export const WORLD_MAX_ZOOM = 7;

export type WorldLayer = 'sea' | 'land' | 'lakes' | 'rivers' | 'borders' | 'countries' | 'towns';

/** The kinds of street-level landmark that have an icon, as Protomaps names them. */
export const LANDMARK_KINDS = ['hospital', 'clinic', 'police', 'fire_station', 'fuel', 'aerodrome'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export const GLYPH_RANGES = range(0, 0x10000, 256).map((start) => `${start}-${start + 255}`);

/** Stands for every tile that has no file of its own. */
export const SEA_TILE_FILE = 'tile-sea.pbf.gz';

export const formatTileFileName = (z: number, x: number, y: number): string => `tile-${z}-${x}-${y}.pbf.gz`;
export const formatGlyphFileName = (glyphRange: string): string => `glyphs-${glyphRange}.pbf.gz`;

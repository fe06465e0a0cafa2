import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { notoGlyphFallback } from 'smp-noto-glyphs';
import { formatGlyphFileName, GLYPH_RANGES } from '../basemap-schema';

/** Writes empty ranges too, because a map drops a whole tile's labels if one range is missing. */
export async function writeGlyphs(): Promise<void> {
  for (const glyphRange of GLYPH_RANGES) {
    const response = notoGlyphFallback('', glyphRange);
    const bytes = Buffer.from(await response.arrayBuffer());
    const isCompressed = response.headers.has('content-encoding');
    await writeFile(formatGlyphFileName(glyphRange), isCompressed ? bytes : gzipSync(bytes));
  }
}

import { Problem } from '@safety/core/problem';

/** Drops a byte order mark, and refuses anything but UTF-8. */
export async function* decodeText(blocks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeBlock(block?: Buffer): string {
    try {
      return decoder.decode(block, { stream: block !== undefined });
    } catch {
      throw new Problem(
        'invalid',
        'The file is not UTF-8 text, so its letters would be misread. Save it again as UTF-8 (in Excel, as "CSV UTF-8" or xlsx).',
      );
    }
  }
  for await (const block of blocks) yield decodeBlock(block);
  yield decodeBlock();
}

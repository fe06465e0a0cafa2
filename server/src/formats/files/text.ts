import { Problem } from '@safety/core/problem';

/** Drops a byte order mark, and refuses bytes that are not valid in the encoding. */
export async function* decodeText(
  blocks: AsyncIterable<Buffer>,
  getEncoding: (firstBlock: Buffer) => string = () => 'UTF-8',
): AsyncGenerator<string> {
  let encoding: string | undefined;
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  function decodeBlock(block?: Buffer): string {
    try {
      decoder ??= new TextDecoder(encoding, { fatal: true });
      return decoder.decode(block, { stream: block !== undefined });
    } catch {
      throw new Problem(
        'invalid',
        `The file is not ${encoding ?? 'UTF-8'} text, so its letters would be misread. Save it again as UTF-8 (in Excel, as "CSV UTF-8" or xlsx).`,
      );
    }
  }
  for await (const block of blocks) {
    encoding ??= getEncoding(block);
    yield decodeBlock(block);
  }
  yield decodeBlock();
}

import { MEGABYTE } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';

export async function readResponseBody(body: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxBytes)
      throw new Problem('too_large', `The answer is larger than ${maxBytes / MEGABYTE} MB.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

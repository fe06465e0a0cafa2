import { formatPath, UnreachableError, type Api } from '@safety/client/api';
import { describeOversizedFile, IMPORT_LIMITS } from '@safety/core/imports/limits';
import type { ImportKind, ImportOptions } from '@safety/core/imports/report';
import {
  IMPORT_EVENTS_TYPE,
  IMPORT_PATH,
  type ImportEvent,
  type ImportProgress,
  type ImportResult,
} from '@safety/core/imports/upload';
import { Problem } from '@safety/core/problem';
import { fetchAuthorized } from '../shell/fetch-authorized';

export interface ImportRequest {
  kind: ImportKind;
  file: File;
  options: ImportOptions;
  dryRun: boolean;
}

async function* readLines(body: ReadableStream<BufferSource>): AsyncGenerator<string> {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  for (let block = await reader.read(); !block.done; block = await reader.read()) {
    const lines = (partialLine + block.value).split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
}

export async function uploadFile(
  api: Api,
  { kind, file, options, dryRun }: ImportRequest,
  signal: AbortSignal,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  if (file.size > IMPORT_LIMITS.fileBytes)
    throw new Problem('too_large', describeOversizedFile(IMPORT_LIMITS.fileBytes));
  // Uploading a file that has changed on disk would fail like a lost connection.
  await file
    .slice(0, 1)
    .arrayBuffer()
    .catch(() => {
      throw new Problem('invalid', 'The file has changed or moved since you chose it. Choose it again.');
    });
  const path = formatPath(
    IMPORT_PATH,
    { kind },
    { fileName: file.name, dryRun, options: JSON.stringify(options) },
  );
  const headers = { accept: IMPORT_EVENTS_TYPE, 'content-type': 'application/octet-stream' };
  const { body } = await fetchAuthorized(api, path, { method: 'POST', headers, body: file, signal });
  try {
    for await (const line of body ? readLines(body) : []) {
      const event = JSON.parse(line) as ImportEvent;
      if ('report' in event) return event;
      onProgress(event);
    }
  } catch (cause) {
    throw new UnreachableError(`The response to POST ${path} was interrupted`, { cause });
  }
  throw new UnreachableError(`The response to POST ${path} ended without a report`);
}

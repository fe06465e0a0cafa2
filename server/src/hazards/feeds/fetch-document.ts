import { Problem } from '@safety/core/problem';
import { SECOND_MS, type Clock } from '@safety/core/time';
import type { Dispatcher } from 'undici';
import { runWithTimeout } from '../../engine/run-with-timeout';
import type { OutboundHttp } from '../../outbound/outbound-http';
import { readResponseBody } from '../../outbound/response-body';
import { MAX_DOCUMENT_BYTES } from '../formats/read-document';

export const FETCH_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_REDIRECTS = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const ACCEPTED_TYPES = 'application/cap+xml, application/atom+xml, application/rss+xml, */*;q=0.5';

export interface FetchContext {
  http: Pick<OutboundHttp, 'sendRequest'>;
  clock: Clock;
}

interface FetchedDocument {
  /** After redirects. Relative links resolve against it. */
  url: string;
  bytes: Buffer;
  conditionalHeaders: Record<string, string>;
}

export function resolveUrl(reference: string, baseUrl: string): string {
  const url = URL.canParse(reference, baseUrl) ? new URL(reference, baseUrl) : null;
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:')
    throw new Problem('invalid', 'A link or redirect is not an http or https address.');
  return url.href;
}

function buildConditionalHeaders({ headers }: Dispatcher.ResponseData): Record<string, string> {
  const { etag, 'last-modified': lastModified } = headers;
  return {
    ...(typeof etag === 'string' && { 'if-none-match': etag }),
    ...(typeof lastModified === 'string' && { 'if-modified-since': lastModified }),
  };
}

/** Resolves to null if the document is not modified. Every failure is a `Problem`. */
export async function fetchDocument(
  { http, clock }: FetchContext,
  initialUrl: string,
  conditionalHeaders: Record<string, string> = {},
): Promise<FetchedDocument | null> {
  const headers = { accept: ACCEPTED_TYPES, 'accept-encoding': 'identity', ...conditionalHeaders };
  const isConditional = Object.keys(conditionalHeaders).length > 0;

  async function followRedirects(signal: AbortSignal): Promise<FetchedDocument | null> {
    let url = initialUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
      const response = await http.sendRequest({ url, method: 'GET', headers, signal });
      const { statusCode, body } = response;
      if (statusCode === 200)
        return {
          url,
          bytes: await readResponseBody(body, MAX_DOCUMENT_BYTES),
          conditionalHeaders: buildConditionalHeaders(response),
        };
      await body.dump();
      if (statusCode === 304 && isConditional) return null;
      const { location } = response.headers;
      if (!REDIRECT_STATUSES.includes(statusCode) || typeof location !== 'string')
        throw new Problem('unavailable', `The answer was HTTP ${statusCode}.`);
      url = resolveUrl(location, url);
    }
    throw new Problem('unavailable', `The address redirects more than ${MAX_REDIRECTS} times.`);
  }

  try {
    return await runWithTimeout(clock, FETCH_TIMEOUT_MS, followRedirects);
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('unavailable', `${(error as Error).message}.`);
  }
}

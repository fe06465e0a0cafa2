import { MEGABYTE } from '@safety/core/imports/limits';
import type { CustomFetch } from 'openid-client';
import type { OutboundHttp } from '../outbound/outbound-http';
import { readResponseBody } from '../outbound/response-body';
import { isSecureUrl } from './issuer';

const MAX_RESPONSE_BYTES = MEGABYTE;

/** The `fetch` of openid-client. A discovery document may name any address, so each one passes the guard. */
export function createGuardedFetch(http: OutboundHttp, signal: AbortSignal): CustomFetch {
  return async (url, { method, headers, body }) => {
    if (!isSecureUrl(url)) throw new Error('The provider names an address without https');
    const response = await http.sendRequest({
      url,
      method: method === 'POST' ? 'POST' : 'GET',
      headers,
      body: body instanceof URLSearchParams ? body.toString() : undefined,
      signal,
    });
    const bytes = await readResponseBody(response.body, MAX_RESPONSE_BYTES);
    return new Response(bytes.length > 0 ? bytes.toString() : null, {
      status: response.statusCode,
      headers: { 'content-type': String(response.headers['content-type']) },
    });
  };
}

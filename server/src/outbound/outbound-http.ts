import { Problem } from '@safety/core/problem';
import { SECOND_MS } from '@safety/core/time';
import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import querystring from 'node:querystring';
import { Agent, request, type Dispatcher } from 'undici';
import { ThrottledDeliveryError } from '../engine/deliveries/channel';
import { createAddressGuard, type IsAddressAllowed } from './address-guard';

export interface OutboundRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

function createRefusal(): Problem {
  return new Problem(
    'invalid',
    'This address is on a private network. The operator can allow it with ALLOWED_PRIVATE_RANGES.',
  );
}

type ResponseHead = Pick<Dispatcher.ResponseData, 'statusCode' | 'headers'>;

/** Retry-After is a number of seconds, or a date on the clock of the response's Date header. Zero if unreadable. */
function getRetryAfterMs({ headers }: ResponseHead): number {
  const retryAfter = String(headers['retry-after']);
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * SECOND_MS;
  return Date.parse(retryAfter) - Date.parse(String(headers.date)) || 0;
}

/** Throws unless the status is 2xx. */
export function assertAccepted(response: ResponseHead): void {
  const { statusCode, headers } = response;
  const message = `The answer was HTTP ${statusCode}`;
  if (statusCode === 429 || (statusCode === 503 && headers['retry-after']))
    throw new ThrottledDeliveryError(message, getRetryAfterMs(response));
  if (statusCode >= 400) throw new Error(message);
  if (statusCode >= 300)
    throw new Error(`The answer was a redirect (HTTP ${statusCode}). Enter the final address`);
}

/** HTTP to addresses that an admin typed. It reaches no private network and follows no redirect by itself. */
export class OutboundHttp {
  readonly #isAddressAllowed: IsAddressAllowed;
  readonly #agent: Agent;

  constructor(allowedRanges: string | undefined) {
    this.#isAddressAllowed = createAddressGuard(allowedRanges);
    this.#agent = new Agent({ connect: { lookup: this.#lookUpAllowedAddresses } });
  }

  /** Refuses an IP address at once. A name is checked when it is resolved, at every connection. */
  assertUrlAllowed(url: string): void {
    const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
    if (isIP(host) && !this.#isAddressAllowed(host)) throw createRefusal();
  }

  /** The caller must consume or dump the response's body. Error messages never quote the path or query. */
  async sendRequest({ url, headers, ...options }: OutboundRequest): Promise<Dispatcher.ResponseData> {
    this.assertUrlAllowed(url);
    const { username, password } = new URL(url);
    // Unlike decodeURIComponent, this keeps a percent sign that starts no escape sequence.
    const credentials = Buffer.from(querystring.unescape(`${username}:${password}`)).toString('base64');
    const authorization = username ? { authorization: `Basic ${credentials}` } : {};
    try {
      return await request(url, {
        ...options,
        headers: { 'user-agent': 'workforce-safety-incident', ...authorization, ...headers },
        dispatcher: this.#agent,
      });
    } catch (error) {
      if (error instanceof Problem) throw error;
      throw new Error(`No answer (${(error as NodeJS.ErrnoException).code ?? 'network error'})`, {
        cause: error,
      });
    }
  }

  /** Rejects unless the answer is 2xx. */
  async deliver(outboundRequest: OutboundRequest): Promise<void> {
    const response = await this.sendRequest(outboundRequest);
    await response.body.dump();
    assertAccepted(response);
  }

  close(): Promise<void> {
    return this.#agent.destroy();
  }

  // The socket connects to exactly the addresses checked here, which defeats DNS rebinding.
  readonly #lookUpAllowedAddresses: LookupFunction = (hostname, options, callback) => {
    lookup(hostname, options, (error, result, family) => {
      if (error) {
        callback(error, result, family);
        return;
      }
      const addresses = typeof result === 'string' ? [result] : result.map(({ address }) => address);
      callback(addresses.every(this.#isAddressAllowed) ? null : createRefusal(), result, family);
    });
  };
}

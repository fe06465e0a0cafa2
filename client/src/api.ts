import type { Endpoint } from '@safety/core/endpoint-definition';
import { HEADERS } from '@safety/core/headers';
import { parseProblem, Problem } from '@safety/core/problem';
import { SECOND_MS, type Clock } from '@safety/core/time';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import type { ClientPorts, HttpRequest, HttpResponse, Transport } from './ports';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

/** No answer that is provably the server's: no network, a timeout, a captive portal or a proxy's error page. */
export class UnreachableError extends Error {}

/** Reports `error` unless it is a lost connection or the server's refusal, which callers retry in silence. */
export function reportDefect(error: unknown, { reportError }: Pick<ClientPorts, 'reportError'>): undefined {
  if (!(error instanceof UnreachableError || error instanceof Problem)) reportError(error);
}

export interface ApiRequest extends Pick<HttpRequest, 'method' | 'fileUri' | 'onUploadProgress'> {
  path: string;
  headers?: Record<string, string>;
  body?: unknown;
  /** Restarts whenever an upload makes progress. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiResponse {
  body: unknown;
  getHeader(lowercaseName: string): string | null;
}

export interface EndpointInput<Params, Query, Body> extends Pick<ApiRequest, 'signal' | 'timeoutMs'> {
  params?: Params;
  query?: Query;
  body?: Body;
}

export interface ApiOptions {
  serverUrl: string;
  transport: Transport;
  clock: Clock;
  getToken?: () => string;
  onServerTime?: (serverTime: number) => void;
  onUnauthenticated?: (problem: Problem) => void;
}

export function formatPath(template: string, params: unknown, query?: unknown): string {
  const values = (params ?? {}) as Record<string, string>;
  const path = template.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(values[name] ?? ''));
  const pairs = Object.entries(
    (query ?? {}) as Record<string, string | number | boolean | undefined>,
  ).flatMap(([name, value]) => (value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`]));
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Android's `fetch` reports a body that was cut off, even before its first byte, as a success. */
function parseBody({ status, body }: HttpResponse): unknown {
  try {
    return status === 204 ? undefined : JSON.parse(body);
  } catch (error) {
    throw new UnreachableError('The response body was cut off', { cause: error });
  }
}

/** HTTP calls that end in the server's answer, a `Problem` from the server, or an `UnreachableError`. */
export class Api {
  constructor(private readonly options: ApiOptions) {}

  get serverUrl(): string {
    return this.options.serverUrl;
  }

  /** For requests made outside this class, such as loading a photo. */
  getAuthorizationHeaders(): Record<string, string> {
    const token = this.options.getToken?.();
    return token ? { authorization: `Bearer ${token}` } : {};
  }

  async callEndpoint<
    Params extends z.ZodType,
    Query extends z.ZodType,
    Body extends z.ZodType,
    Response extends z.ZodType,
  >(
    endpoint: Endpoint<Params, Query, Body, Response>,
    { params, query, ...request }: EndpointInput<z.input<Params>, z.input<Query>, z.input<Body>> = {},
  ): Promise<z.output<Response>> {
    const response = await this.sendRequest({
      ...request,
      method: endpoint.method,
      path: formatPath(endpoint.path, params, query),
    });
    return response.body as z.output<Response>;
  }

  async sendRequest(request: ApiRequest): Promise<ApiResponse> {
    const token = this.options.getToken?.();
    const nonce = createUuid().slice(0, 8);
    const response = await this.#sendWithTimeout(request, nonce);
    if (response.getHeader(HEADERS.replyNonce) !== nonce) {
      throw new UnreachableError(
        `Response with status ${response.status} lacks a matching ${HEADERS.replyNonce} header`,
      );
    }
    this.options.onServerTime?.(Number(response.getHeader(HEADERS.serverTime)));

    const body = parseBody(response);
    if (response.status < 400) return { body, getHeader: (name) => response.getHeader(name) };

    const problem = parseProblem(body);
    // A refusal of a token that has been replaced meanwhile says nothing about the current one.
    if (problem.status === 401 && token === this.options.getToken?.())
      this.options.onUnauthenticated?.(problem);
    throw problem;
  }

  async #sendWithTimeout(request: ApiRequest, nonce: string): Promise<HttpResponse> {
    const { method, path, body, fileUri, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const { transport, clock, serverUrl } = this.options;
    const headers: Record<string, string> = {
      ...this.getAuthorizationHeaders(),
      ...request.headers,
      [HEADERS.requestNonce]: nonce,
    };
    if (body !== undefined) headers['content-type'] = 'application/json';
    if (fileUri) headers['content-type'] = 'application/octet-stream';

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let cancelTimeout = clock.setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      return await transport.sendRequest({
        method,
        url: serverUrl + path,
        headers,
        body: body === undefined ? undefined : JSON.stringify(body),
        fileUri,
        signal: controller.signal,
        onUploadProgress(fraction) {
          cancelTimeout();
          cancelTimeout = clock.setTimeout(abortRequest, timeoutMs);
          request.onUploadProgress?.(fraction);
        },
      });
    } catch (error) {
      // A transport throws a Problem for a permanent local fault, such as a missing file.
      throw error instanceof Problem
        ? error
        : new UnreachableError(`${method} request got no response`, { cause: error });
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abortRequest);
    }
  }
}

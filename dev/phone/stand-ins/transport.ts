import { createFetchTransport } from '@safety/client/fetch-transport';
import type { HttpRequest, HttpResponse, Socket, SocketListener, Transport } from '@safety/client/ports';
import { SECOND_MS } from '@safety/core/time';
import { delay, noop } from 'es-toolkit';
import type { Handset } from '../handset';
import type { HandsetState } from '../handset-state';
import { canRunCode } from '../suspension-rules';
import type { BrowserFiles } from './files';

/** A request that takes longer than this, in real time, counts as stalled and no longer delays a pause. */
const IDLE_TIMEOUT_MS = 5 * SECOND_MS;

/** `fetch` reports no upload progress. */
function uploadBlob(request: HttpRequest, content: Blob): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    request.signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => request.onUploadProgress?.(loaded / total);
    xhr.onload = () =>
      resolve({
        status: xhr.status,
        body: xhr.responseText,
        getHeader: (name) => xhr.getResponseHeader(name),
      });
    xhr.onerror = xhr.onabort = () => reject(new Error('The upload got no response'));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(content);
  });
}

const hasLink = (state: HandsetState): boolean => state.isOnline && canRunCode(state);

/** The browser's network. A suspended app loses its connections, and learns of that when it resumes. */
export class BrowserTransport implements Transport {
  readonly #network: Transport;
  readonly #requestsInFlight = new Set<Promise<HttpResponse>>();
  /** Aborted while the handset is offline or the app is suspended. */
  #link = new AbortController();
  #pause = Promise.resolve();
  resume: () => void = noop;

  constructor(
    private readonly handset: Handset,
    files: BrowserFiles,
  ) {
    this.#network = createFetchTransport(async (request, uri) =>
      uploadBlob(request, await files.readFile(uri)),
    );
    if (!hasLink(handset.state)) this.#link.abort();
    handset.watch(hasLink, (isUp) => (isUp ? (this.#link = new AbortController()) : this.#link.abort()));
  }

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    await this.handset.waitUntil(canRunCode);
    await this.#pause;
    const signal = AbortSignal.any([request.signal, this.#link.signal]);
    const response = this.#network.sendRequest({ ...request, signal });
    this.#requestsInFlight.add(response);
    return response.finally(() => {
      this.#requestsInFlight.delete(response);
      return this.handset.waitUntil(canRunCode);
    });
  }

  openSocket(url: string, listener: SocketListener): Socket {
    const { signal } = this.#link;
    const onClose = (): void => void this.handset.waitUntil(canRunCode).then(() => listener.onClose());
    if (signal.aborted) {
      onClose();
      return { send: noop, close: noop };
    }
    const socket = this.#network.openSocket(url, { ...listener, onClose });
    signal.addEventListener('abort', () => socket.close());
    return socket;
  }

  /** A request that spans a clock jump would time out, or measure a false offset from the server's clock. */
  async pauseWhenIdle(): Promise<void> {
    await Promise.race([this.#waitUntilIdle(), delay(IDLE_TIMEOUT_MS)]);
    this.#pause = new Promise((resolve) => (this.resume = resolve));
  }

  async #waitUntilIdle(): Promise<void> {
    while (this.#requestsInFlight.size > 0) {
      await Promise.allSettled(this.#requestsInFlight);
      // Yields to the response handlers, which may send the next request.
      await delay(0);
    }
  }
}

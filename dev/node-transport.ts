import { sendWithFetch } from '@safety/client/fetch-transport';
import type { HttpRequest, HttpResponse, SocketListener, Transport } from '@safety/client/ports';
import { readFile } from 'node:fs/promises';
import WebSocket from 'ws';

/** Runs the real client in Node, which has no global WebSocket before version 22. A `fileUri` is a path. */
export const nodeTransport = {
  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return sendWithFetch(
      request,
      request.fileUri ? new Blob([new Uint8Array(await readFile(request.fileUri))]) : request.body,
    );
  },
  openSocket(url: string, listener: SocketListener): WebSocket {
    return new WebSocket(url)
      .on('open', () => listener.onOpen())
      .on('message', (data: Buffer, isBinary) => listener.onMessage(isBinary ? data : data.toString()))
      .on('error', () => undefined)
      .on('close', () => listener.onClose());
  },
} satisfies Transport;

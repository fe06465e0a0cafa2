import type { HttpRequest, HttpResponse, Transport } from './ports';

export async function sendWithFetch(
  { url, method, headers, signal }: HttpRequest,
  body: string | Blob | undefined,
): Promise<HttpResponse> {
  const response = await fetch(url, { method, headers, body, signal });
  return {
    status: response.status,
    getHeader: (name) => response.headers.get(name),
    body: await response.text(),
  };
}

/** A transport on the standard `fetch` and `WebSocket`. Reading files is platform-specific, hence `uploadFile`. */
export function createFetchTransport(
  uploadFile: (request: HttpRequest, fileUri: string) => Promise<HttpResponse>,
): Transport {
  return {
    sendRequest: (request) =>
      request.fileUri ? uploadFile(request, request.fileUri) : sendWithFetch(request, request.body),
    openSocket(url, listener) {
      // React Native implements `binaryType`, but its type declarations omit it.
      const socket = Object.assign(new WebSocket(url), { binaryType: 'arraybuffer' });
      socket.onopen = () => listener.onOpen();
      socket.onmessage = ({ data }) =>
        listener.onMessage(typeof data === 'string' ? data : new Uint8Array(data as ArrayBuffer));
      socket.onclose = () => listener.onClose();
      return socket;
    },
  };
}

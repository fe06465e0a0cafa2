import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Lets the server under test reach receivers on loopback. */
export const ALLOW_LOOPBACK = { ALLOWED_PRIVATE_RANGES: '127.0.0.1/32' };

/** An HTTP server on loopback that records its requests. Replace `respond` to change its answer. */
export async function startHttpReceiver() {
  const receiver = { requests: [], respond: (response) => response.end() };
  const server = createServer(async (request, response) => {
    // A sender that is killed leaves its request unfinished.
    const body = await readText(request).catch(() => null);
    if (body === null) return;
    const recorded = {
      method: request.method,
      url: new URL(request.url, receiver.url),
      headers: request.headers,
      body,
    };
    receiver.requests.push(recorded);
    receiver.respond(response, recorded);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(receiver, { url: `http://127.0.0.1:${server.address().port}` });
}

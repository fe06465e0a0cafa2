import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A proxy on loopback in front of the test's PostgreSQL, whose connections can be cut. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const sockets = new Set();
  let isDown = false;
  const server = createServer({ noDelay: true }, (socket) => {
    if (isDown) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const cutConnections = () => sockets.forEach((socket) => socket.destroy());
  /** Returns the function that ends it. */
  function startOutage() {
    isDown = true;
    cutConnections();
    return () => (isDown = false);
  }
  onTestFinished(() => {
    server.close();
    cutConnections();
  });
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(server.address().port));
  return { databaseUrl: url.href, cutConnections, startOutage };
}

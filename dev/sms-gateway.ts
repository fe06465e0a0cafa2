import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { channelEndpoints } from '@safety/core/channels/endpoints';
import type { Api } from '@safety/client/api';

const LOOPBACK_HOST = '127.0.0.1';

export interface StandInGateway {
  /** Forwards a text to the server, as if a phone had sent it. */
  receiveText: (from: string, text: string) => Promise<void>;
}

/** Stands in for an SMS provider: listens on loopback, and sets itself up as the gateway of `adminApi`'s organization. */
export async function startSmsGateway(
  adminApi: Api,
  deliverText: (to: string, text: string) => void,
): Promise<StandInGateway> {
  const server = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    deliverText(searchParams.get('to') ?? '', searchParams.get('text') ?? '');
    response.end();
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  const url = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/?to={to}&text={text}`;
  await adminApi.callEndpoint(channelEndpoints.saveSmsGateway, { body: { method: 'GET', url } });
  const { path } = await adminApi.callEndpoint(channelEndpoints.createInboundSmsSecret);

  return {
    async receiveText(from, text) {
      const response = await fetch(adminApi.serverUrl + path, {
        method: 'POST',
        body: new URLSearchParams({ from, text }),
      });
      if (!response.ok) throw new Error(`The inbound SMS route answered with status ${response.status}`);
    },
  };
}

import type { Api } from '@safety/client/api';
import { channelEndpoints } from '@safety/core/channels/endpoints';
import { createServer } from 'node:http';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback';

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
  const url = `${await listenOnLoopback(server)}/?to={to}&text={text}`;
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

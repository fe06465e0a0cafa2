import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

export const WORKER_NUMBER = '+254700000001';
export const RESPONDER_NUMBER = '+254700000009';

/** The standard organization, with a gateway on loopback in both directions. */
export async function startSmsScenario() {
  const context = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const { scenario, admin, worker, responder } = context;
  const gateway = await startHttpReceiver();
  await admin.patch(`/users/${worker.id}`, { phone: WORKER_NUMBER });
  await admin.patch(`/users/${responder.id}`, { phone: RESPONDER_NUMBER });
  await admin.put('/channels/sms', {
    method: 'POST',
    url: `${gateway.url}/send?key=gateway-secret`,
    body: '{"to":"{to}","text":"{text}"}',
  });
  const { path } = await admin.post('/channels/inbound-sms');
  return {
    ...context,
    gateway,
    inboundPath: path,
    listSentTexts: () => gateway.requests.map(({ body }) => JSON.parse(body)),
    receiveText: (from, text) => scenario.request('POST', path, { from, text }),
  };
}

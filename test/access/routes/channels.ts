const SPARE_WEBHOOK_ID = '00000000-0000-4000-8000-000000000001';

export const ROUTES = [
  { route: 'GET /channels' },
  { route: 'POST /channels/test', build: ({ webhookId }) => ({ body: { channel: 'webhook', webhookId } }) },
  {
    route: 'PUT /channels/sms',
    build: ({ receiver }) => ({
      body: {
        method: 'POST',
        url: `${receiver.url}/send`,
        headers: [{ name: 'x-key', value: 'key' }],
        bodyFormat: 'form',
        body: 'to={to}&text={text}',
      },
    }),
  },
  { route: 'DELETE /channels/sms' },
  { route: 'POST /channels/inbound-sms' },
  { route: 'DELETE /channels/inbound-sms' },
  {
    route: 'PUT /channels/webhooks/{id}',
    build: ({ receiver }) => ({
      params: { id: SPARE_WEBHOOK_ID },
      body: { name: 'Chat', url: `${receiver.url}/chat`, events: ['muster.closed'] },
    }),
  },
  { route: 'DELETE /channels/webhooks/{id}', build: () => ({ params: { id: SPARE_WEBHOOK_ID } }) },
].map((row) => ({ ...row, allowed: ['admin'] }));

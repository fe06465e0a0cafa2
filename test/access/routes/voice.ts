import twilio from 'twilio';

const AUTH_TOKEN = 'access-test-token';

const buildService = ({ receiver }) => ({
  baseUrl: receiver.url,
  accountSid: 'AC1',
  authToken: AUTH_TOKEN,
  from: '+447700900900',
});

/** Places a test call, and signs a callback for it. */
async function buildCallback(fixture, urlField, body) {
  const { admin, worker, receiver } = fixture;
  await admin.put('/channels/voice', buildService(fixture));
  await admin.post('/channels/test', { channel: 'voice', userId: worker.id });
  const fields = new URLSearchParams(
    receiver.requests.findLast(({ url }) => url.href.endsWith('Calls.json')).body,
  );
  const signature = twilio.getExpectedTwilioSignature(AUTH_TOKEN, fields.get(urlField), body);
  return {
    params: { id: fields.get('Url').split('/').at(-1) },
    body,
    headers: { 'x-twilio-signature': signature },
  };
}

export const ROUTES = [
  { route: 'GET /channels/voice', allowed: ['admin'] },
  { route: 'DELETE /channels/voice', allowed: ['admin'] },
  { route: 'PUT /channels/voice', allowed: ['admin'], build: (fixture) => ({ body: buildService(fixture) }) },
  {
    route: 'PUT /channels/voice/limit',
    allowed: ['admin'],
    async build(fixture) {
      await fixture.admin.put('/channels/voice', buildService(fixture));
      return { body: { dailyCallLimit: 5000 } };
    },
  },
  {
    route: 'POST /voice/calls/{id}',
    allowed: 'public',
    build: (fixture) => buildCallback(fixture, 'Url', { Digits: '1' }),
  },
  {
    route: 'POST /voice/calls/{id}/status',
    allowed: 'public',
    build: (fixture) => buildCallback(fixture, 'StatusCallback', { CallStatus: 'busy' }),
  },
];

import { generateKeyPairSync } from 'node:crypto';
import { once as waitForEvent } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { once } from 'es-toolkit';
import Provider from 'oidc-provider';
import { onTestFinished } from 'vitest';

export const CLIENT = { clientId: 'workforce-safety', clientSecret: 'a~secret_with-signs.' };

const getSigningKey = once(() =>
  generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' }),
);

/** In place of the library's sample page, which loads a remote font. */
const SIGN_IN_PAGE = `<!doctype html><html lang="en"><title>Provider</title>
  <form method="post"><label>Login <input name="login"></label>
  <button>Continue</button><button name="deny" value="true">Deny</button></form>`;

/** In place of the library's own memory adapter, which prints a warning at each start. */
function createAdapter() {
  const payloads = new Map();
  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    consume: async (id) => void (payloads.get(id).consumed = true),
    destroy: async (id) => void payloads.delete(id),
    revokeByGrantId: async () => payloads.clear(),
  };
}

async function serveSignInPage(provider, request, response) {
  if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE);
  const form = new URLSearchParams(await readText(request));
  if (form.has('deny')) return provider.interactionFinished(request, response, { error: 'access_denied' });
  const accountId = form.get('login');
  const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
  grant.addOIDCScope('openid email profile');
  return provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/**
 * oidc-provider on loopback. Any login signs in, with itself as subject and email unless `claimsByLogin` has it.
 * Set `intercept(request, response)` to fail or hang: if it returns true, the provider does not see the request.
 */
export async function startProvider(redirectUri) {
  const server = createServer();
  await waitForEvent(server.listen(0, '127.0.0.1'), 'listening');
  const standIn = {
    issuer: `http://127.0.0.1:${server.address().port}`,
    claimsByLogin: {},
    intercept: () => false,
    stop: () => server.close().closeAllConnections(),
  };
  onTestFinished(standIn.stop);

  const provider = new Provider(standIn.issuer, {
    adapter: createAdapter,
    clients: [
      { client_id: CLIENT.clientId, client_secret: CLIENT.clientSecret, redirect_uris: [redirectUri] },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: ['test cookie key'] },
    jwks: { keys: [getSigningKey()] },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    renderError: (context, { error }) => void (context.body = error),
    findAccount: (_context, login) => ({
      accountId: login,
      claims: () => ({ sub: login, email: login, email_verified: true, ...standIn.claimsByLogin[login] }),
    }),
  });
  const serveProtocol = provider.callback();
  server.on('request', (request, response) => {
    if (standIn.intercept(request, response)) return;
    if (request.url.startsWith('/interaction/')) void serveSignInPage(provider, request, response);
    else void serveProtocol(request, response);
  });
  return standIn;
}

import { sendHttpRequest } from '../support/actor';
import { startStandardScenario } from '../support/scenario';

export const ENTRA_USER = {
  schemas: ['urn:ietf:params:scim:schemas:core:2.0:User'],
  externalId: 'e-1001',
  userName: 'n.okoro@corp.example',
  active: true,
  displayName: 'Nia Okoro',
  name: { givenName: 'Nia', familyName: 'Okoro' },
  emails: [{ primary: true, type: 'work', value: 'Nia.Okoro@relief-works.example' }],
  phoneNumbers: [{ type: 'mobile', value: '+254 700 000777' }],
};

/** An identity provider that calls `/scim/v2` with `token`. Each call resolves to `{status, headers, body}`. */
export function createDirectory(scenario, token) {
  const request = (method, path, body) =>
    sendHttpRequest(scenario.url, method, `/scim/v2${path}`, {
      body,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/scim+json; charset=utf-8' },
    });
  return {
    request,
    get: async (path) => (await request('GET', path)).body,
    create: async (path, body) => (await request('POST', path, body)).body,
    patch: (path, ...operations) => request('PATCH', path, { Operations: operations }),
  };
}

export async function startScimScenario() {
  const fixture = await startStandardScenario();
  const { token } = await fixture.admin.post('/org/scim-token');
  return { ...fixture, directory: createDirectory(fixture.scenario, token) };
}

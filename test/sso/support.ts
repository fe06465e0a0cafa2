import { getEmailDomain } from '@safety/core/sso/email-domains';
import { createCodeVerifier, getCodeChallenge } from '@safety/core/sso/pkce';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { CLIENT, startProvider } from './provider';

/** Starts a provider and saves it as the provider of `admin`'s organization. */
export async function setUpSso(admin) {
  const provider = await startProvider((await admin.get('/org/sso')).redirectUri);
  const settings = { issuer: provider.issuer, ...CLIENT, emailDomains: [getEmailDomain(admin.email)] };
  await admin.put('/org/sso', settings);
  return { provider, settings };
}

export async function startSsoScenario(environment = {}) {
  const fixture = await startStandardScenario({ environment: { ...ALLOW_LOOPBACK, ...environment } });
  return { ...fixture, ...(await setUpSso(fixture.admin)) };
}

/** Does what a browser does, from the provider's page to the redirect that leaves for the app. */
async function visitProvider(authorizationUrl, form) {
  const cookies = new Map();
  let url = authorizationUrl;
  while (!url.includes('#')) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(url.includes('/interaction/') && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    const location = response.headers.get('location');
    if (!location) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
    url = new URL(location, url).href;
  }
  return url;
}

export function requestStart(scenario, email, codeVerifier = createCodeVerifier()) {
  const body = { email, app: 'phone', codeChallenge: getCodeChallenge(codeVerifier) };
  return scenario.request('POST', '/auth/sso/start', body);
}

/** Resolves to the body for `POST /auth/sso/finish`. `form` is what the person enters at the provider. */
export async function authorize(scenario, email, form = { login: email }) {
  const codeVerifier = createCodeVerifier();
  const { body } = await requestStart(scenario, email, codeVerifier);
  const returnUrl = await visitProvider(body.authorizationUrl, form);
  return { authorizationResponse: returnUrl.split('#')[1], codeVerifier };
}

export const requestFinish = (scenario, body) => scenario.request('POST', '/auth/sso/finish', body);

export async function signInWithSso(scenario, email, form = undefined) {
  return requestFinish(scenario, await authorize(scenario, email, form));
}

export async function requireSso({ scenario, admin, settings }) {
  await signInWithSso(scenario, admin.email);
  await admin.put('/org/sso', { ...settings, required: true });
}

/** In the provider's page in Chromium. */
export async function submitLogin(page, login) {
  await page.getByLabel('Login').fill(login);
  await page.getByRole('button', { name: 'Continue' }).click();
}

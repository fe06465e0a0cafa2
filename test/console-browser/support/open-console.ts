import { onTestFinished } from 'vitest';
import { getBrowser } from '../../../dev/browser/chromium';
import { startGateway } from '../../../dev/gateway';
import { createPagePool } from '../../support/page-pool';
import { ACTION_TIMEOUT_MS, expect } from './expect';

const SESSION_STORAGE_KEY = 'safety.console.session';
const BLANK_PATH = '/blank';
const MAP_SCRIPT_PATH = /\/assets\/safety-map-.*\.js$/;

async function buildStoredSession(scenario, actor, serverUrl) {
  const grant = await actor.get('/auth/session');
  const issueTime = scenario.clock.getTime();
  return JSON.stringify({ ...grant, serverUrl, issueTime, clockOffsetMs: issueTime - Date.now() });
}

async function createContext(contextOptions) {
  const browser = await getBrowser();
  const context = await browser.newContext({
    viewport: { width: 1360, height: 900 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      reportError(new Error(`Content-Security-Policy directive ${effectiveDirective} blocked ${blockedURI}`)),
    ),
  );
  return context;
}

function failOnPageErrors(context) {
  const pageErrors = [];
  const recordError = (webError) => pageErrors.push(webError.error().stack);
  context.on('weberror', recordError);
  onTestFinished(() => {
    context.off('weberror', recordError);
    expect(pageErrors).toEqual([]);
  });
}

function interceptRequest({ url }, response, forward) {
  // Chromium keeps a page's process only between documents with the same opener policy.
  if (url === BLANK_PATH)
    response
      .writeHead(200, { 'content-type': 'text/html', 'cross-origin-opener-policy': 'same-origin' })
      .end();
  else if (MAP_SCRIPT_PATH.test(url)) response.writeHead(404).end();
  else forward();
}

const acquirePage = createPagePool(async (getServerUrl) => {
  const gateway = await startGateway({
    host: '127.0.0.1',
    port: 0,
    getTarget: async () => getServerUrl(),
    intercept: interceptRequest,
  });
  const origin = `http://127.0.0.1:${gateway.port}`;
  const context = await createContext({ baseURL: origin });
  return { page: await context.newPage(), origin, close: () => context.close().finally(gateway.stop) };
}, BLANK_PATH);

/**
 * Opens the built console at `path`, with `actor` signed in, or signed out if it is null. Returns the page.
 * An uncaught error or a Content-Security-Policy violation in the page fails the test.
 * The page is reused by later tests, and loads no map, since software WebGL is slow.
 */
export async function openConsole(scenario, actor, { path = '/' } = {}) {
  const { page, origin } = await acquirePage(scenario.url);
  failOnPageErrors(page.context());
  if (actor) {
    const entry = [SESSION_STORAGE_KEY, await buildStoredSession(scenario, actor, origin)];
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
  }
  await page.emulateMedia({ media: 'screen', colorScheme: 'light' });
  await page.goto(`/console${path}`);
  return page;
}

/**
 * Like `openConsole`, in a new context at the server's own address. For a test that needs maps, Playwright's
 * context options, or a lasting change to its page, such as an init script or a clock.
 */
export async function openIsolatedConsole(scenario, actor, { path = '/', ...contextOptions } = {}) {
  const localStorage = actor
    ? [{ name: SESSION_STORAGE_KEY, value: await buildStoredSession(scenario, actor, scenario.url) }]
    : [];
  const context = await createContext({
    baseURL: scenario.url,
    storageState: { cookies: [], origins: [{ origin: scenario.url, localStorage }] },
    ...contextOptions,
  });
  onTestFinished(() => context.close());
  failOnPageErrors(context);
  const page = await context.newPage();
  await page.goto(`/console${path}`);
  return page;
}

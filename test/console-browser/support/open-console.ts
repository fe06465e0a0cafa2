import { onTestFinished } from 'vitest';
import { getBrowser } from '../../../dev/browser/chromium';
import { ACTION_TIMEOUT_MS, expect } from './expect';

async function buildStoredSession(scenario, actor) {
  const grant = await actor.get('/auth/session');
  const issueTime = scenario.clock.getTime();
  const credentials = { ...grant, serverUrl: scenario.url, issueTime, clockOffsetMs: issueTime - Date.now() };
  return { name: 'safety.console.session', value: JSON.stringify(credentials) };
}

/**
 * Opens the built console from the scenario's server, with `actor` signed in, or signed out if it is null.
 * Options are `path` and those of Playwright's `newContext`. Returns the page.
 * An uncaught error or a Content-Security-Policy violation in the page fails the test.
 */
export async function openConsole(scenario, actor, { path = '/', ...contextOptions } = {}) {
  const localStorage = actor ? [await buildStoredSession(scenario, actor)] : [];
  const browser = await getBrowser();
  const context = await browser.newContext({
    viewport: { width: 1360, height: 900 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: scenario.url, localStorage }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const pageErrors = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      reportError(new Error(`Content-Security-Policy directive ${effectiveDirective} blocked ${blockedURI}`)),
    ),
  );
  onTestFinished(async () => {
    await context.close();
    expect(pageErrors).toEqual([]);
  });

  const page = await context.newPage();
  await page.goto(`${scenario.url}/console${path}`);
  return page;
}

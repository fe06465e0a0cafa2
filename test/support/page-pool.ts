import { onTestFinished } from 'vitest';

/**
 * Reuses pages between tests, because a new one starts a process and compiles the whole app again.
 * `createPage(getServerUrl)` returns `{page, origin, close}`, where `origin` forwards to that server.
 * Navigating to `blankPath` must stop the app but keep the page's process.
 */
export function createPagePool(createPage, blankPath) {
  const idlePages = [];
  const unloadApp = ({ page, origin }) => page.goto(origin + blankPath);

  async function createPooledPage() {
    const pooledPage = await createPage(() => pooledPage.serverUrl);
    await unloadApp(pooledPage);
    return pooledPage;
  }

  async function releasePage(pooledPage) {
    const { page } = pooledPage;
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await unloadApp(pooledPage);
    await page.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
    page.removeAllListeners('pageerror');
    idlePages.push(pooledPage);
  }

  /** Returns `{page, origin}` with no app running, until the test ends. A failed test's page is discarded. */
  return async function acquirePage(serverUrl) {
    const pooledPage = Object.assign(idlePages.pop() ?? (await createPooledPage()), { serverUrl });
    onTestFinished(({ task }) =>
      task.result?.state === 'fail' ? pooledPage.close() : releasePage(pooledPage),
    );
    return pooledPage;
  };
}

import { createPhonePage } from '../../../dev/browser/phone-page';
import { ACTION_TIMEOUT_MS } from './expect';

/** Pages are reused, because a new one starts a process and compiles the whole bundle again. */
const idlePages = [];

/** Stops the app, but stays on its origin and so keeps the process and its compiled code. */
const unloadApp = ({ page, origin }) => page.goto(`${origin}/metadata.json`);

async function createPooledPage() {
  const pooledPage = await createPhonePage(() => pooledPage.serverUrl, null);
  pooledPage.page.context().setDefaultTimeout(ACTION_TIMEOUT_MS);
  await unloadApp(pooledPage);
  return pooledPage;
}

/** Returns `{page, origin, close}` with no app running. Requests to `origin` are forwarded to `serverUrl`. */
export async function acquirePage(serverUrl) {
  return Object.assign(idlePages.pop() ?? (await createPooledPage()), { serverUrl });
}

/** Databases need no clearing, since they are named after the phone and each phone has a new name. */
export async function releasePage(pooledPage) {
  const { page } = pooledPage;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await unloadApp(pooledPage);
  await page.evaluate(() => localStorage.clear());
  page.removeAllListeners('pageerror');
  idlePages.push(pooledPage);
}

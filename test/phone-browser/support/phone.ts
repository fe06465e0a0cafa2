import { getPushToken } from '../../../dev/phone/handset-state';
import { findAccessibilityFaults } from '../../support/accessibility';
import { expect } from './expect';

/** A running app (`page`) and the handset around it. */
export class Phone {
  #pageErrors = [];
  /** Serializes calls into the page, so that a push cannot arrive in the middle of a relaunch. */
  #queue = Promise.resolve();

  constructor(page, origin, name) {
    Object.assign(this, { page, origin, name, pushToken: getPushToken(name) });
    page.on('pageerror', (error) => this.#pageErrors.push(error.stack || error.message));
  }

  /** Returns the page's errors since the last call, which marks them as expected. */
  takePageErrors() {
    return this.#pageErrors.splice(0);
  }

  /** The `HandsetState`, which records notifications, opened apps, vibrations and background tracking. */
  getState() {
    return this.#callControls('getState');
  }

  update(changes) {
    return this.#callControls('update', changes);
  }

  moveTo = (position) => this.update({ position });
  setPermissions = (permissions) => this.update({ permissions });
  sendToBackground = () => this.update({ isForeground: false });
  bringToForeground = () => this.update({ isForeground: true });

  async goOffline() {
    await this.#blockServerRequests();
    await this.update({ isOnline: false });
  }

  async goOnline() {
    await this.page.context().unrouteAll();
    await this.update({ isOnline: true });
  }

  async launch() {
    await this.#enqueue(() => this.page.goto(`${this.origin}/?phone=${this.name}`));
    expect(this.#pageErrors).toEqual([]);
    if (!(await this.getState()).isOnline) await this.#blockServerRequests();
  }

  /** Kills the app and starts it again. Works offline too. */
  async relaunch() {
    await this.#callControls('flushStore');
    await this.launch();
  }

  /** Locks the phone and kills the app. A push, a tracked fix or unlocking starts it again. */
  async kill() {
    await this.#callControls('prepareKill');
    await this.launch();
  }

  /** Waits for a local or pushed notification of this kind, and returns it. */
  async waitForNotification(kind) {
    const findNotification = async () =>
      (await this.getState()).shownNotifications.findLast(({ payload }) => payload.kind === kind);
    await expect.poll(findNotification).toBeDefined();
    return findNotification();
  }

  async tapNotification(kind) {
    const { id } = await this.waitForNotification(kind);
    await this.#callControls('tapNotification', id);
  }

  /** Answers the system's prompt for an `undetermined` permission with "Allow" or "Deny". */
  answerPermissionPrompt(answer) {
    const prompt = this.page.getByRole('dialog', { name: 'Allow this app' });
    return prompt.getByRole('button', { name: answer }).click();
  }

  /** Clicks `button` and picks `files`, given as paths or as `{name, mimeType, buffer}`. */
  async pickPhotos(button, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  /** Fails on any serious or critical finding of axe on the current screen. */
  async expectAccessible() {
    // react-native-web gives a modal its role only once it has faded in.
    await expect(this.page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    expect(await findAccessibilityFaults(this.page)).toEqual([]);
  }

  receivePush = (push) => this.#callControls('receivePush', push);
  beginClockJump = (durationMs) => this.#callControls('beginClockJump', durationMs);
  endClockJump = () => this.#callControls('endClockJump');

  /** The map loads its tiles outside the app's transport. The app's own files stay available, as when installed. */
  #blockServerRequests() {
    const isServerUrl = ({ protocol, pathname }) =>
      protocol === 'http:' && !/^\/($|_expo\/|assets\/)/.test(pathname);
    return this.page.context().route(isServerUrl, (route) => route.abort('internetdisconnected'));
  }

  #callControls(method, ...parameters) {
    return this.#enqueue(() =>
      this.page.evaluate(([name, values]) => window.phoneControls[name](...values), [method, parameters]),
    );
  }

  #enqueue(action) {
    const result = this.#queue.then(action);
    this.#queue = result.catch(() => undefined);
    return result;
  }
}

import { onTestFinished } from 'vitest';

/** Runs in the page. Headless Chromium shows no notification, so it gets a class that records them. */
function installAlarmSpies() {
  const loopingSources = new Set();
  const notifications = new Set();
  window.singleCycleCount = 0;
  const { start, stop } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () {
    if (this.loop) loopingSources.add(this);
    else window.singleCycleCount += 1;
    start.call(this);
  };
  AudioBufferSourceNode.prototype.stop = function () {
    loopingSources.delete(this);
    stop.call(this);
  };
  window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor(title) {
      super();
      this.title = title;
      notifications.add(this);
    }
    close() {
      notifications.delete(this);
    }
  };
  window.readAlarm = () => ({
    isSounding: [...loopingSources].some(
      ({ context, buffer }) => context.state === 'running' && buffer.getChannelData(0).some(Boolean),
    ),
    notifications: [...notifications].map(({ title }) => title),
  });
}

/** Reloads `page` with spies, and returns a function that reads `{isSounding, notifications}`. */
export async function spyOnAlarm(page) {
  const initScript = await page.addInitScript(installAlarmSpies);
  onTestFinished(() => initScript.dispose());
  await page.reload();
  // The click lets the page play sound.
  await page.getByText('Connected', { exact: true }).click();
  return () => page.evaluate(() => window.readAlarm());
}

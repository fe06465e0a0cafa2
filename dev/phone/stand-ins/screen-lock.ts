import type { ScreenLock } from '@safety/phone/device/device';
import type { Handset } from '../handset';

export function createScreenLock(handset: Handset): ScreenLock {
  return {
    isSetUp: () => Promise.resolve(handset.state.hasScreenLock),
    async authenticate({ title }) {
      if (!handset.state.hasScreenLock) return false;
      const isOwner = await new Promise<boolean>((answer) =>
        handset.unlockPrompt.setState({ title, answer }, true),
      );
      handset.unlockPrompt.setState(null, true);
      return isOwner;
    },
  };
}

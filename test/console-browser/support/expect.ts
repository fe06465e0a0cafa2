import { expect } from '../../phone-browser/support/expect';
import { findAccessibilityFaults } from '../../support/accessibility';

export { ACTION_TIMEOUT_MS, expect } from '../../phone-browser/support/expect';

/** The themes differ only in color. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

/** Fails on any serious or critical finding of axe, in the dark theme or the light one. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Colors in the middle of a transition would give false contrast findings.
    await expect
      .poll(() =>
        page.evaluate(() => document.getAnimations().some((animation) => animation instanceof CSSTransition)),
      )
      .toBe(false);
    expect(
      await findAccessibilityFaults(page, colorScheme === 'dark' ? COLOR_RULE_IDS : undefined),
      `${colorScheme} theme`,
    ).toEqual([]);
  }
}

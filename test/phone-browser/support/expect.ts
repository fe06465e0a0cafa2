import { expect as baseExpect } from '@playwright/test';

export const ACTION_TIMEOUT_MS = 20_000;

/** Playwright's `expect`: the usual matchers, `expect.poll`, and locator matchers that retry. */
export const expect = baseExpect.configure({ timeout: ACTION_TIMEOUT_MS });

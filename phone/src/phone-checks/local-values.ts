import type { LocalValue } from '@safety/client/local-values';
import type { PhoneTestResult } from '@safety/core/phone-checks/endpoints';

/** As the server last gave it. */
export const TEST_RESULT: LocalValue<PhoneTestResult> = {
  key: 'phoneChecks.testResult',
  defaultValue: { testPassedAt: null, hasFailedTest: false },
};

/** The last test whose push arrived with the app on screen, which proves nothing about a locked phone. */
export const FOREGROUND_TEST_ID: LocalValue<string | null> = {
  key: 'phoneChecks.foregroundTestId',
  defaultValue: null,
};

/** The running test, once its push has arrived with the app off screen. */
export const BACKGROUND_TEST_ID: LocalValue<string | null> = {
  key: 'phoneChecks.backgroundTestId',
  defaultValue: null,
};

import type { PhoneFeature } from '../shell/feature';
import { TEST_RESULT } from './local-values';
import { messages } from './messages';
import { PhoneTestScreen } from './phone-test-screen';
import { startPhoneReporter } from './reporter';
import { TestAnswerScreen } from './test-answer-screen';

declare module '../shell/routes' {
  interface ScreenParams {
    PhoneTest: undefined;
    PhoneTestAnswer: { testId: string };
  }
}

export const phoneChecksFeature: PhoneFeature = {
  screens: {
    PhoneTest: { title: messages.title, component: PhoneTestScreen },
    PhoneTestAnswer: { title: messages.title, component: TestAnswerScreen },
  },
  alertRoutes: {
    phoneTest: ({ refId }) => ({ screen: 'PhoneTestAnswer', params: { testId: refId } }),
    privacy: () => ({ screen: 'Privacy' }),
  },
  getReadinessChecks: ({ session, t }) =>
    session.localValues.get(TEST_RESULT).hasFailedTest
      ? [{ title: t(messages.checkTitle), status: t(messages.failed), problem: t(messages.failedProblem) }]
      : [],
  startService: startPhoneReporter,
};

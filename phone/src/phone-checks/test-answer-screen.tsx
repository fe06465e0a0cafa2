import { useLocalValue } from '@safety/client/react/session-hooks';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../shell/routes';
import { useTranslate } from '../ui/locale';
import { FOREGROUND_TEST_ID } from './local-values';
import { messages } from './messages';
import { StartStep } from './phone-test-screen';
import { QuestionStep } from './question-step';

/** Opened by the test's notification. */
export function TestAnswerScreen({ route }: ScreenProps<'PhoneTestAnswer'>): ReactNode {
  const { testId } = route.params;
  const t = useTranslate();
  const [foregroundTestId] = useLocalValue(FOREGROUND_TEST_ID);
  if (testId === foregroundTestId)
    return <StartStep title={t(messages.unlockedTitle)} hint={t(messages.unlockedHint)} />;
  return <QuestionStep testId={testId} />;
}

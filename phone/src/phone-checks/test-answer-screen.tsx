import { useLocalValue } from '@safety/client/react/session-hooks';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../shell/routes';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { FOREGROUND_TEST_ID } from './local-values';
import { messages } from './messages';
import { StartStep } from './phone-test-screen';
import { TestStep } from './test-step';
import { useFinishTest } from './use-finish-test';

/** Opened by the test's notification. */
export function TestAnswerScreen({ route }: ScreenProps<'PhoneTestAnswer'>): ReactNode {
  const { testId } = route.params;
  const t = useTranslate();
  const finishTest = useFinishTest();
  const [foregroundTestId] = useLocalValue(FOREGROUND_TEST_ID);
  if (testId === foregroundTestId)
    return <StartStep title={t(messages.unlockedTitle)} hint={t(messages.unlockedHint)} />;
  return (
    <TestStep
      icon={BellRing}
      title={t(messages.questionTitle)}
      hint={t(messages.questionHint)}
      error={finishTest.error}
    >
      <Button
        label={t(messages.heard)}
        isDisabled={finishTest.isPending}
        onPress={() => finishTest.mutate({ heardTestId: testId })}
      />
      <Button
        variant="outline"
        label={t(messages.notHeard)}
        isDisabled={finishTest.isPending}
        onPress={() => finishTest.mutate({ heardTestId: null })}
      />
    </TestStep>
  );
}

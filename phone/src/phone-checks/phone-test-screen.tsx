import { useLocalValue, useSession } from '@safety/client/react/session-hooks';
import { PHONE_TEST_DELAY_MS, phoneCheckEndpoints } from '@safety/core/phone-checks/endpoints';
import { SECOND_MS } from '@safety/core/time';
import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { BACKGROUND_TEST_ID } from './local-values';
import { messages } from './messages';
import { QuestionStep } from './question-step';
import { TestStep } from './test-step';
import { useFinishTest } from './use-finish-test';

function LockStep(): ReactNode {
  const t = useTranslate();
  const finishTest = useFinishTest();
  return (
    <TestStep
      icon={Lock}
      title={t(messages.lockTitle)}
      hint={t(messages.lockHint, { seconds: PHONE_TEST_DELAY_MS / SECOND_MS })}
      error={finishTest.error}
    >
      <Button
        variant="outline"
        label={t(messages.nothingArrived)}
        isBusy={finishTest.isPending}
        onPress={() => finishTest.mutate({ heardTestId: null })}
      />
    </TestStep>
  );
}

/** Starts a test, and then asks the user to lock the phone. */
export function StartStep({ title, hint }: { title: string; hint: string }): ReactNode {
  const t = useTranslate();
  const { api } = useSession();
  const [receivedTestId, setReceivedTestId] = useLocalValue(BACKGROUND_TEST_ID);
  const startTest = useMutation({
    onMutate: () => setReceivedTestId(null),
    mutationFn: () => api.callEndpoint(phoneCheckEndpoints.startTest),
    networkMode: 'always',
  });
  // The user may unlock the phone without tapping the notification.
  if (startTest.isSuccess) return receivedTestId ? <QuestionStep testId={receivedTestId} /> : <LockStep />;
  return (
    <TestStep icon={BellRing} title={title} hint={hint} error={startTest.error}>
      <Button label={t(messages.start)} isBusy={startTest.isPending} onPress={() => startTest.mutate()} />
    </TestStep>
  );
}

export function PhoneTestScreen(): ReactNode {
  const t = useTranslate();
  return <StartStep title={t(messages.introTitle)} hint={t(messages.intro)} />;
}

import { useSession } from '@safety/client/react/session-hooks';
import { PHONE_TEST_DELAY_MS, phoneCheckEndpoints } from '@safety/core/phone-checks/endpoints';
import { SECOND_MS } from '@safety/core/time';
import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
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
  const startTest = useMutation({
    mutationFn: () => api.callEndpoint(phoneCheckEndpoints.startTest),
    networkMode: 'always',
  });
  if (startTest.isSuccess) return <LockStep />;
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

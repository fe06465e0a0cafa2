import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
import { TestStep } from './test-step';
import { useFinishTest } from './use-finish-test';

/** Asks whether the push of the test `testId` was heard. */
export function QuestionStep({ testId }: { testId: string }): ReactNode {
  const t = useTranslate();
  const finishTest = useFinishTest();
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

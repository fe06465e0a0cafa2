import { Checkbox, Group, Stack, Text } from '@mantine/core';
import type { CurrentBriefing } from '@safety/client/procedures/hooks';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import type { Emergency } from '@safety/core/emergencies/records';
import type { ChecklistStep } from '@safety/core/procedures/endpoints';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { notifyError } from '../ui/feedback';
import { t } from '../ui/format';
import { Panel } from '../ui/panel';
import { CallButton } from './call-link';
import { useSendUpdate } from './use-send-update';

function StepRow({ emergency, step }: { emergency: Emergency; step: ChecklistStep }): ReactNode {
  const { id: stepId, text, phone } = step;
  const sendUpdate = useSendUpdate(emergency.id);
  const [isChecked, setIsChecked] = useOptimistic(emergency.doneStepIds.includes(stepId));

  function tickStep(isDone: boolean): void {
    startTransition(async () => {
      setIsChecked(isDone);
      await sendUpdate({ action: 'tick', stepId, text, isDone }).catch(notifyError);
    });
  }

  return (
    <Group justify="space-between" gap="xs">
      <Checkbox
        flex="1 1 240px"
        label={text}
        checked={isChecked}
        onChange={({ target }) => tickStep(target.checked)}
      />
      {phone && <CallButton phoneNumber={phone} />}
    </Group>
  );
}

export function ChecklistPanel({
  emergency,
  briefing,
}: {
  emergency: Emergency;
  briefing: CurrentBriefing;
}): ReactNode {
  const { steps, isBuiltIn } = briefing;
  const doneCount = steps.filter(({ id }) => emergency.doneStepIds.includes(id)).length;
  return (
    <Panel
      title={t(handlingMessages.checklist)}
      status={<Text c="dimmed">{t(handlingMessages.stepProgress, { doneCount, count: steps.length })}</Text>}
      description={isBuiltIn && t(handlingMessages.builtInChecklist)}
    >
      <Stack gap="sm">
        {steps.map((step) => (
          <StepRow key={step.id} emergency={emergency} step={step} />
        ))}
      </Stack>
    </Panel>
  );
}

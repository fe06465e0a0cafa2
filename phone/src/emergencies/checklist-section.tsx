import type { CurrentBriefing } from '@safety/client/procedures/hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { translateStep } from '@safety/core/emergencies/built-in-steps';
import type { Emergency } from '@safety/core/emergencies/records';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment, useState, type ReactNode } from 'react';
import { messages as peopleMessages } from '../people/messages';
import { useExternalApps } from '../shell/use-external-apps';
import { isolateLeftToRight } from '../ui/bidi';
import { Button } from '../ui/button';
import { CheckboxRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

interface ChecklistSectionProps {
  emergency: Emergency;
  briefing: CurrentBriefing;
}

/** It starts with the steps up to the next one to do, so that the position stays near. */
export function ChecklistSection({ emergency, briefing }: ChecklistSectionProps): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { unsentUpdates, sendUpdate } = useEmergencyUpdates(emergency.id);
  const [isExpanded, setIsExpanded] = useState(false);

  const unsentTicks = unsentUpdates.filter((update) => update.action === 'tick');
  const steps = briefing.steps.map((step) => {
    const unsentTick = unsentTicks.filter(({ stepId }) => stepId === step.id).at(-1);
    return {
      ...step,
      isDone: unsentTick?.isDone ?? emergency.doneStepIds.includes(step.id),
      isUnsent: unsentTick !== undefined,
    };
  });
  const lastDoneIndex = steps.map(({ isDone }) => isDone).lastIndexOf(true);
  const shownSteps = isExpanded ? steps : steps.slice(0, lastDoneIndex + 2);
  const progress = { doneCount: steps.filter(({ isDone }) => isDone).length, count: steps.length };
  return (
    <Section
      title={t(messages.checklist)}
      trailing={
        <Text variant="small" color="secondary">
          {t(messages.stepProgress, progress)}
        </Text>
      }
      footnote={briefing.isBuiltIn ? t(messages.builtInChecklist) : undefined}
    >
      <RowGroup>
        {shownSteps.map(({ id: stepId, text, phone, isDone, isUnsent }) => (
          <Fragment key={stepId}>
            <CheckboxRow
              title={translateStep(text, t)}
              subtitle={isUnsent && isOffline ? t(commonMessages.notSent) : undefined}
              isChecked={isDone}
              onChange={(isChecked) => void sendUpdate({ action: 'tick', stepId, text, isDone: isChecked })}
            />
            {phone !== null && <CallRow phone={phone} />}
          </Fragment>
        ))}
      </RowGroup>
      {shownSteps.length < steps.length && (
        <Button label={t(messages.showAllSteps)} variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}

function CallRow({ phone }: { phone: string }): ReactNode {
  const t = useTranslate();
  const { startCall } = useExternalApps();
  return (
    <Row
      icon={Phone}
      iconColor="accent"
      title={t(peopleMessages.call, { name: isolateLeftToRight(phone) })}
      onPress={() => startCall(phone)}
    />
  );
}

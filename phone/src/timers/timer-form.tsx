import { MAX_TASK_LENGTH, timerCommands, timerInputSchema } from '@safety/core/timers/commands';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { WhileUnlocked } from '../app-lock/while-unlocked';
import { useDiscardGuard } from '../shell/navigation';
import { useSend } from '../shell/requests';
import { TimerCover } from '../emergencies/cover';
import { Button } from '../ui/button';
import { SwitchRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { TextField } from '../ui/text-field';
import { DurationField, parseMinutes } from './duration-field';
import { messages } from './messages';
import { PermissionWarnings } from './permission-warnings';

const DEFAULT_MINUTES = 30;

/** `children` are shown above the fields. */
export function TimerForm({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const send = useSend();
  // One id for the life of the form makes a double tap start one timer.
  const [id] = useState(() => createUuid());
  const [task, setTask] = useState('');
  const [minutesText, setMinutesText] = useState(String(DEFAULT_MINUTES));
  const [repeats, setRepeats] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasTask = timerInputSchema.shape.task.safeParse(task).success;
  useDiscardGuard(hasTask);

  function startTimer(): void {
    setIsSubmitted(true);
    const minutes = parseMinutes(minutesText);
    if (hasTask && minutes)
      void send(timerCommands.startTimer, { params: { id }, body: { task, minutes, repeats } });
  }

  return (
    <Screen footer={<Button label={t(messages.start)} onPress={startTimer} />}>
      {children}
      <TextField
        label={t(messages.task)}
        hint={t(messages.taskHint)}
        error={isSubmitted && !hasTask ? t(messages.taskRequired) : undefined}
        maxLength={MAX_TASK_LENGTH}
        value={task}
        onChangeText={setTask}
      />
      <DurationField value={minutesText} showsError={isSubmitted} onChange={setMinutesText} />
      <RowGroup>
        <SwitchRow
          title={t(messages.repeats)}
          subtitle={t(messages.repeatsHint)}
          isChecked={repeats}
          onChange={setRepeats}
        />
      </RowGroup>
      <PermissionWarnings />
      <WhileUnlocked>
        <TimerCover alertAt={null} />
      </WhileUnlocked>
    </Screen>
  );
}

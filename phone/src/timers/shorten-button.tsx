import { useServerTime } from '@safety/client/react/use-server-time';
import { MINUTE_MS } from '@safety/core/time';
import { MAX_TASK_LENGTH, timerCommands } from '@safety/core/timers/commands';
import type { SafetyTimer } from '@safety/core/timers/records';
import { MIN_TIMER_MINUTES } from '@safety/core/timers/schedule';
import { useState, useTransition, type ReactNode } from 'react';
import { useSend } from '../shell/requests';
import { Button } from '../ui/button';
import { confirmDiscard } from '../ui/confirmation';
import { useFormatter, useTranslate } from '../ui/locale';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { DurationField, parseMinutes } from './duration-field';
import { messages } from './messages';

const DEFAULT_MINUTES = 15;

/** Renders nothing unless the timer repeats and has more than the shortest interval left. */
export function ShortenButton({ timer }: { timer: SafetyTimer }): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const maxMinutes = Math.ceil((Date.parse(timer.dueAt) - useServerTime()) / MINUTE_MS) - 1;
  if (!timer.repeats || maxMinutes < MIN_TIMER_MINUTES) return null;
  return (
    <>
      <Button label={t(messages.shorten)} variant="outline" onPress={() => setIsOpen(true)} />
      {isOpen && <ShortenSheet timer={timer} maxMinutes={maxMinutes} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ShortenSheetProps {
  timer: SafetyTimer;
  maxMinutes: number;
  onClose: () => void;
}

function ShortenSheet({ timer, maxMinutes, onClose }: ShortenSheetProps): ReactNode {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const send = useSend();
  const [minutesText, setMinutesText] = useState(
    String(maxMinutes < DEFAULT_MINUTES ? MIN_TIMER_MINUTES : DEFAULT_MINUTES),
  );
  const [taskText, setTaskText] = useState('');
  const [isSubmitting, startSubmission] = useTransition();
  const task = taskText.trim() || undefined;

  async function shortenInterval(): Promise<void> {
    const minutes = parseMinutes(minutesText, maxMinutes);
    const { id, intervalNumber } = timer;
    const body = { action: 'shorten', minutes, task, intervalNumber } as const;
    if (minutes && (await send(timerCommands.updateTimer, { params: { id }, body }))) onClose();
  }

  async function confirmClosing(): Promise<void> {
    if (!task || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(messages.shorten)}
      onClose={() => void confirmClosing()}
      footer={
        <Button
          label={t(messages.shortenInterval)}
          isBusy={isSubmitting}
          onPress={() => startSubmission(shortenInterval)}
        />
      }
    >
      <DurationField showsError maxMinutes={maxMinutes} value={minutesText} onChange={setMinutesText} />
      <TextField
        label={t(messages.optionalTask)}
        hint={t(messages.taskHint)}
        maxLength={MAX_TASK_LENGTH}
        value={taskText}
        onChangeText={setTaskText}
      />
      <Text color="secondary">
        {t(messages.shortenHint, { duration: formatDuration(timer.minutes * MINUTE_MS) })}
      </Text>
    </Sheet>
  );
}

import { useServerTime } from '@safety/client/react/use-server-time';
import { canExtendTimer } from '@safety/client/timers/timer-status';
import { timerCommands, type TimerUpdate } from '@safety/core/timers/commands';
import type { SafetyTimer } from '@safety/core/timers/records';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useOwnPinSet, usePinPrompt } from '../emergencies/pins/use-pin-prompt';
import { useSend } from '../shell/requests';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { requestConfirmation } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { DurationField, parseMinutes } from './duration-field';
import { messages, WRITE_NAMES } from './messages';
import { useDoubleTapGuard } from './use-double-tap-guard';

function useTimerUpdates(timer: SafetyTimer): {
  sendUpdate: (update: TimerUpdate) => Promise<boolean>;
  pinPrompt: ReactNode;
} {
  const send = useSend();
  const { requestPin, pinPrompt } = usePinPrompt();

  async function sendUpdate(update: TimerUpdate): Promise<boolean> {
    const { id, intervalNumber } = timer;
    const proof = await requestPin(id);
    if (!proof) return false;
    return send(timerCommands.updateTimer, {
      params: { id },
      body: { ...update, ...proof, intervalNumber },
    });
  }

  return { sendUpdate, pinPrompt };
}

export function CheckInButton({ timer, size }: { timer: SafetyTimer; size: 'regular' | 'large' }): ReactNode {
  const t = useTranslate();
  const { sendUpdate, pinPrompt } = useTimerUpdates(timer);
  return (
    <>
      <Button
        label={t(messages.checkIn)}
        icon={ShieldCheck}
        size={size}
        onPress={() => void sendUpdate({ action: 'check_in' })}
      />
      {pinPrompt}
    </>
  );
}

export function TimerActions({ timer }: { timer: SafetyTimer }): ReactNode {
  const t = useTranslate();
  const hasPins = useOwnPinSet() !== undefined;
  const { sendUpdate, pinPrompt } = useTimerUpdates(timer);
  const [isChoosingDuration, setIsChoosingDuration] = useState(false);
  const canExtend = canExtendTimer(timer, useServerTime());

  // The guarded buttons appear where "Start timer" was.
  const runOnce = useDoubleTapGuard(timer.startedAt);
  const extendTimer = (): Promise<boolean> =>
    sendUpdate({ action: 'extend', extensionNumber: timer.extensions + 1 });

  async function endTimer(): Promise<void> {
    const action = timer.repeats ? 'finish' : 'cancel';
    const isConfirmed =
      hasPins ||
      (await requestConfirmation({
        title: t(messages.endTitle),
        message: t(messages.endHint),
        confirmLabel: t(WRITE_NAMES[action]),
        cancelLabel: t(messages.keepRunning),
      }));
    if (isConfirmed) await sendUpdate({ action });
  }

  return (
    <>
      <CheckInButton timer={timer} size="large" />
      <ButtonRow>
        {canExtend ? (
          <Button label={t(messages.extend)} variant="outline" onPress={() => runOnce(extendTimer)} />
        ) : (
          <Button
            label={t(messages.newTimer)}
            variant="outline"
            onPress={() => setIsChoosingDuration(true)}
          />
        )}
        <Button
          label={t(timer.repeats ? WRITE_NAMES.finish : commonMessages.cancel)}
          variant="outline"
          tone="neutral"
          onPress={() => runOnce(endTimer)}
        />
      </ButtonRow>
      {isChoosingDuration && <NewTimerSheet timer={timer} onClose={() => setIsChoosingDuration(false)} />}
      {pinPrompt}
    </>
  );
}

/** Holds its own PIN prompt, because iOS presents a second modal only from inside the first. */
function NewTimerSheet({ timer, onClose }: { timer: SafetyTimer; onClose: () => void }): ReactNode {
  const t = useTranslate();
  const { sendUpdate, pinPrompt } = useTimerUpdates(timer);
  const [minutesText, setMinutesText] = useState(String(timer.minutes));

  async function startNewTimer(): Promise<void> {
    const nextMinutes = parseMinutes(minutesText);
    if (nextMinutes && (await sendUpdate({ action: 'check_in', nextMinutes }))) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(messages.newTimer)}
      onClose={onClose}
      footer={<Button label={t(messages.startNewTimer)} onPress={() => void startNewTimer()} />}
    >
      <Text variant="strong">{timer.task}</Text>
      <DurationField showsError value={minutesText} onChange={setMinutesText} />
      {pinPrompt}
    </Sheet>
  );
}

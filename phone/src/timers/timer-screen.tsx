import { getAlarmStatus } from '@safety/client/emergencies/alarm-status';
import { useIsOffline, usePendingWrites, usePendingWritesOfType } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { canExtendTimer } from '@safety/client/timers/timer-status';
import { formatTimerText } from '@safety/core/texts/prefilled-texts';
import { MINUTE_MS } from '@safety/core/time';
import { formatTimerTask, type SafetyTimer } from '@safety/core/timers/records';
import { EXTENSION_MS, MAX_EXTENSIONS } from '@safety/core/timers/schedule';
import type { ReactNode } from 'react';
import { WhileUnlocked } from '../app-lock/while-unlocked';
import { CoverWarning, TimerCover, useHasOwnTimerPolicy } from '../emergencies/cover';
import { FallbackContacts } from '../emergencies/fallback-contacts';
import { MANAGER_STATUS_TITLES } from '../emergencies/own-alarm-messages';
import { OwnAlarmStatus } from '../emergencies/own-alarm-status';
import { RefusedWrites } from '../outbox/refused-writes';
import { messages as textMessages } from '../texts/messages';
import { usePrefillContext } from '../texts/use-prefill-context';
import { Banner } from '../ui/banner';
import { useFormatter, useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { useLatestTimer, useTimerStatus } from './hooks';
import { messages } from './messages';
import { PermissionWarnings } from './permission-warnings';
import { ShortenButton } from './shorten-button';
import { TimerActions } from './timer-actions';
import { TimerForm } from './timer-form';
import { TimerReadout } from './timer-readout';
import { describeTimerWrite } from './wording';

export function TimerScreen(): ReactNode {
  const timer = useLatestTimer();
  const statusBanners = (
    <>
      <RefusedWrites recordType="safetyTimer" describeWrite={describeTimerWrite} />
      {!timer?.progress?.isOpen && (
        <CoverWarning kind="timer" alertAt={timer?.endedAt ? null : timer?.alertAt} />
      )}
      {timer && <TimerStatusView timer={timer} />}
    </>
  );
  if (timer?.endedAt !== null) return <TimerForm>{statusBanners}</TimerForm>;
  return (
    <Screen footer={<TimerActions timer={timer} />}>
      <TimerSummary timer={timer} />
      {statusBanners}
      <ShortenButton timer={timer} />
      <PermissionWarnings />
      <WhileUnlocked>{!timer.progress && <TimerCover alertAt={timer.alertAt} />}</WhileUnlocked>
    </Screen>
  );
}

function TimerSummary({ timer }: { timer: SafetyTimer }): ReactNode {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const count = MAX_EXTENSIONS - timer.extensions;
  const canExtend = canExtendTimer(timer, useServerTime());
  const refusal = count > 0 ? messages.tooLateToExtend : messages.noExtensionsLeft;
  return (
    <Stack gap="sm">
      <Text role="heading" variant="title" numberOfLines={3}>
        {formatTimerTask(timer)}
      </Text>
      {timer.repeats && (
        <Text color="secondary">
          {t(timer.shortening ? messages.shortenHint : messages.repeatsEvery, {
            duration: formatDuration(timer.minutes * MINUTE_MS),
          })}
        </Text>
      )}
      <TimerReadout timer={timer} />
      <Text variant="small" color="secondary">
        {t(canExtend ? messages.extensionsLeft : refusal, {
          duration: formatDuration(EXTENSION_MS),
          count,
          max: MAX_EXTENSIONS,
        })}
      </Text>
    </Stack>
  );
}

function TimerStatusView({ timer }: { timer: SafetyTimer }): ReactNode {
  const { status, description } = useTimerStatus(timer);
  const hasPendingWrites = usePendingWrites(timer.id).length > 0;
  const isOffline = useIsOffline();
  // A team's own policy may alert someone other than the managers first.
  const hasOwnPolicy = useHasOwnTimerPolicy();
  const isUnanswered = status === 'missed' && getAlarmStatus(timer.progress) !== 'acknowledged';
  const needsFallback = isUnanswered || (isOffline && (hasPendingWrites || description.tone === 'alarm'));
  return (
    <>
      <Stack gap="sm">
        <Banner {...description} />
        {status === 'missed' && (
          <OwnAlarmStatus
            progress={timer.progress}
            titles={timer.state === 'missed' && !hasOwnPolicy ? MANAGER_STATUS_TITLES : undefined}
          />
        )}
      </Stack>
      {needsFallback && <TimerFallback timerId={timer.id} />}
    </>
  );
}

function TimerFallback({ timerId }: { timerId: string }): ReactNode {
  const context = usePrefillContext();
  const smsText = formatTimerText(timerId, usePendingWritesOfType('safetyTimer'), context);
  return (
    <FallbackContacts smsText={smsText} hint={smsText ? context.t(textMessages.prefilledHint) : undefined} />
  );
}

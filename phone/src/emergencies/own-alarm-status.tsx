import { getAlarmStatus } from '@safety/client/emergencies/alarm-status';
import { useIsOffline } from '@safety/client/react/session-hooks';
import type { EmergencyProgress } from '@safety/core/emergencies/sources';
import type { Translate } from '@safety/core/i18n';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../ui/announcements';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Stack } from '../ui/stack';
import { messages, STATUS_TITLES } from './own-alarm-messages';

const DONE_ICON = { icon: CircleCheck, iconColor: 'safe' } as const;
const WAITING_ICON = { icon: CircleDashed, iconColor: 'caution' } as const;

export function formatAlarmStatus(
  progress: EmergencyProgress | null,
  t: Translate,
  titles = STATUS_TITLES,
): string {
  return t(titles[getAlarmStatus(progress)], { name: progress?.acknowledgedByName ?? '' });
}

/** How far the user's own open SOS, missed timer or call for help has got. */
export function OwnAlarmStatus({
  progress,
  titles = STATUS_TITLES,
}: {
  progress: EmergencyProgress | null;
  titles?: typeof STATUS_TITLES;
}): ReactNode {
  const t = useTranslate();
  const status = getAlarmStatus(progress);
  const title = formatAlarmStatus(progress, t, titles);
  if (status === 'unsent') return <Banner tone="caution" title={title} message={t(messages.unsentHint)} />;
  if (status === 'nobodyAlerted')
    return <Banner tone="danger" title={title} message={t(messages.nobodyAlertedHint)} />;
  return (
    <ProgressChecklist
      titles={titles}
      title={title}
      hasReachedDevice={status !== 'notified'}
      isAcknowledged={status === 'acknowledged'}
      hasLostAcknowledgement={progress?.hasLostAcknowledgement === true}
    />
  );
}

interface ProgressChecklistProps {
  titles: typeof STATUS_TITLES;
  /** Of the furthest completed step. */
  title: string;
  hasReachedDevice: boolean;
  isAcknowledged: boolean;
  hasLostAcknowledgement: boolean;
}

function ProgressChecklist({
  titles,
  title,
  hasReachedDevice,
  isAcknowledged,
  hasLostAcknowledgement,
}: ProgressChecklistProps): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  useAnnouncement(title);
  return (
    <Stack gap="sm">
      <RowGroup>
        <Row {...DONE_ICON} title={t(titles.notified)} />
        {hasReachedDevice || hasLostAcknowledgement ? (
          <Row {...DONE_ICON} title={t(titles.reached)} />
        ) : (
          <Row {...WAITING_ICON} title={t(messages.notReached)} />
        )}
        {isAcknowledged ? (
          <Row {...DONE_ICON} title={title} />
        ) : (
          <Row
            {...WAITING_ICON}
            title={t(hasLostAcknowledgement ? messages.notAcknowledgedAgain : messages.notAcknowledged)}
            subtitle={t(messages.repeatHint)}
          />
        )}
      </RowGroup>
      {isOffline && <Banner tone="caution" title={t(messages.offline)} />}
    </Stack>
  );
}

import { formatTimerTask, type SafetyTimer } from '@safety/core/timers/records';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { RefusedWrites } from '../outbox/refused-writes';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useLatestTimer, useTimerStatus } from './hooks';
import { messages, WRITE_NAMES } from './messages';
import { describeTimerWrite } from './wording';

export function TimerCard(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const timer = useLatestTimer();
  const openTimer = (): void => openRoute({ screen: 'SafetyTimer' });
  return (
    <Section title={t(messages.safetyTimer)}>
      <RefusedWrites recordType="safetyTimer" describeWrite={describeTimerWrite} />
      {timer?.endedAt === null ? (
        <OpenTimerSummary timer={timer} onPress={openTimer} />
      ) : (
        <RowGroup>
          <Row
            icon={Timer}
            iconColor="accent"
            title={t(WRITE_NAMES.start)}
            subtitle={t(messages.startHint)}
            onPress={openTimer}
          />
        </RowGroup>
      )}
    </Section>
  );
}

function OpenTimerSummary({ timer, onPress }: { timer: SafetyTimer; onPress: () => void }): ReactNode {
  const { tone, title, message } = useTimerStatus(timer).description;
  return (
    <RowGroup>
      <Row icon={Timer} title={formatTimerTask(timer)} onPress={onPress}>
        <Text variant="smallStrong" color={tone === 'alarm' ? 'danger' : tone}>
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {message}
        </Text>
      </Row>
    </RowGroup>
  );
}

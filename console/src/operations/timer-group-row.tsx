import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { acknowledgeEmergencies } from '@safety/client/emergencies/acknowledge-emergencies';
import { useSession } from '@safety/client/react/session-hooks';
import { timerGroupMessages as messages } from '@safety/core/emergencies/timer-group-messages';
import {
  formatTimerGroupHolders,
  formatTimerGroupTitle,
  type TimerGroup,
} from '@safety/core/emergencies/timer-groups';
import { Hand } from 'lucide-react';
import type { ReactNode } from 'react';
import { KindAnnunciator } from '../emergencies/emergency-labels';
import { confirmAction } from '../ui/confirm';
import { t } from '../ui/format';
import { RunningTime } from '../ui/running-time';
import { ShortList } from '../ui/short-list';
import { EmergencyRow } from './emergency-rows';
import classes from './emergency-rows.module.css';

export function TimerGroupRow({ group, now }: { group: TimerGroup; now: number }): ReactNode {
  const session = useSession();
  const [isExpanded, { toggle }] = useDisclosure();
  const { emergencies, needsAcknowledgement, suggestsNetworkFailure } = group;
  const [oldest] = emergencies;
  if (!oldest) return null;

  const title = formatTimerGroupTitle(group, t);
  const toggleLabel = t(isExpanded ? messages.hidePeople : messages.showPeople);
  const acknowledgeLabel = t(messages.acknowledgeAll, { count: emergencies.length });
  const confirmAcknowledgement = (): void =>
    confirmAction({
      title,
      message: t(messages.acknowledgeConsequence),
      confirmLabel: acknowledgeLabel,
      onConfirm: () => acknowledgeEmergencies(session, emergencies),
    });

  return (
    <li className={classes.row} data-unacknowledged={needsAcknowledgement}>
      <div className={classes.summary}>
        <KindAnnunciator emergency={oldest} />
        <Text size="xl" fw={700} mt="xxs">
          {title}
        </Text>
        {suggestsNetworkFailure && <Text size="sm">{t(messages.networkHint)}</Text>}
        {!needsAcknowledgement && (
          <Text size="sm" fw={700} c="accent">
            {formatTimerGroupHolders(group, t)}
          </Text>
        )}
      </div>
      <RunningTime timestamp={oldest.openedAt} size="xl" />
      <Group w="100%" justify="space-between" gap="xs">
        <Button variant="default" aria-label={`${toggleLabel}: ${title}`} onClick={toggle}>
          {toggleLabel}
        </Button>
        {needsAcknowledgement && (
          <Button
            color="danger"
            aria-label={`${acknowledgeLabel}: ${title}`}
            leftSection={<Hand size={18} aria-hidden />}
            onClick={confirmAcknowledgement}
          >
            {acknowledgeLabel}
          </Button>
        )}
      </Group>
      {isExpanded && (
        <div className={classes.members}>
          <ShortList
            items={emergencies}
            renderItem={(emergency) => <EmergencyRow key={emergency.id} emergency={emergency} now={now} />}
          />
        </div>
      )}
    </li>
  );
}

import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { Anchor, Button, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { WatchedEmergency } from '@safety/core/emergencies/endpoints';
import type { Emergency } from '@safety/core/emergencies/records';
import { formatEmergencyKind } from '@safety/core/emergencies/wording';
import { formatCoordinates, joinParts } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import { formatHelpProgress } from '@safety/core/musters/wording';
import { sosCommands } from '@safety/core/sos/commands';
import { memberMessages } from '@safety/core/team/messages';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { AcknowledgeButton } from '../emergencies/acknowledge-button';
import { KIND_ICONS, KindAnnunciator } from '../emergencies/emergency-labels';
import { getEmergencyPath } from '../shell/paths';
import { Annunciator } from '../ui/annunciator';
import { notifyError } from '../ui/feedback';
import { formatCount, formatter, t } from '../ui/format';
import { RunningTime } from '../ui/running-time';
import classes from './emergency-rows.module.css';
import type { TeamEmergency } from './use-team-emergencies';

function formatPosition({ position, locality }: Emergency, now: number): string {
  if (!position) return t(handlingMessages.noPosition);
  return joinParts([
    locality ? formatLocality(locality, 'en') : formatCoordinates(position),
    t(memberMessages.position, { age: formatter.formatAge(position.at, now) }),
  ]);
}

export function EmergencyRow({ emergency, now }: { emergency: Emergency; now: number }): ReactNode {
  const isUnacknowledged = needsAcknowledgement(emergency);
  return (
    <li className={classes.row} data-unacknowledged={isUnacknowledged}>
      <div className={classes.summary}>
        <KindAnnunciator emergency={emergency} />
        <Text size="xl" fw={700} mt="xxs">
          <Anchor
            component={Link}
            to={getEmergencyPath(emergency.id)}
            className={classes.link}
            underline="hover"
            c="inherit"
            inherit
          >
            {emergency.subjectName}
          </Anchor>
        </Text>
        <Text size="sm" c="dimmed" lineClamp={2}>
          {joinParts([formatPosition(emergency, now), emergency.task])}
        </Text>
        <Text size="sm" fw={700} c={isUnacknowledged ? 'danger' : 'accent'}>
          {formatEmergencyStatus(emergency, t)}
        </Text>
      </div>
      <div className={classes.actions}>
        <RunningTime timestamp={emergency.openedAt} size="xl" />
        <AcknowledgeButton emergency={emergency} />
      </div>
    </li>
  );
}

export function WatchedEmergencyRow({ emergency }: { emergency: WatchedEmergency }): ReactNode {
  const { kind, subjectName, openedAt, isInTeam, holderName, hasLostAcknowledgement } = emergency;
  return (
    <li className={classes.row}>
      <div className={classes.summary}>
        <Annunciator tone="danger" icon={KIND_ICONS[kind]} label={formatEmergencyKind(emergency, t)} />
        <Text size="xl" fw={700} mt="xxs">
          {subjectName}
        </Text>
        <Text size="sm" c="dimmed">
          {!isInTeam && 'In no team. '}It has not escalated to you.
        </Text>
        <Text size="sm" fw={700} c={holderName ? 'accent' : 'danger'}>
          {formatHelpProgress({ isOpen: true, acknowledgedByName: holderName, hasLostAcknowledgement }, t)}
        </Text>
      </div>
      <RunningTime timestamp={openedAt} size="xl" />
    </li>
  );
}

export function TeamEmergencyRow({ emergency }: { emergency: TeamEmergency }): ReactNode {
  const { kind, source, progress } = emergency;
  const session = useSession();
  const acknowledgement = useMutation({
    mutationFn: (id: string) =>
      session.executeCommand(sosCommands.updateSos, { params: { id }, body: { action: 'acknowledge' } }),
    onError: notifyError,
  });
  return (
    <li className={classes.row}>
      <div className={classes.summary}>
        <Annunciator tone="danger" icon={KIND_ICONS[kind]} label={formatEmergencyKind(emergency, t)} />
        <Text size="xl" fw={700} mt="xxs">
          {source.userName}
        </Text>
        <Text size="sm" c="dimmed">
          {formatCount(progress.alertedUserIds.length, 'person', 'people')} alerted. It has not escalated to
          you.
        </Text>
        <Text size="sm" fw={700} c={progress.acknowledgedByName ? 'accent' : 'danger'}>
          {formatHelpProgress(progress, t)}
        </Text>
      </div>
      {kind === 'sos' && !progress.acknowledgedByName && (
        <Button
          variant="outline"
          color="danger"
          aria-label={`Take it now: ${source.userName}`}
          loading={acknowledgement.isPending}
          onClick={() => acknowledgement.mutate(source.id)}
        >
          Take it now
        </Button>
      )}
    </li>
  );
}

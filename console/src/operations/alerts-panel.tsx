import { Anchor, Text } from '@mantine/core';
import { useOtherAlerts } from '@safety/client/alerts/hooks';
import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { useRecord } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { alertCommands } from '@safety/core/alerts/commands';
import { getAlertDetails, type Alert } from '@safety/core/alerts/records';
import { formatAlert } from '@safety/core/alerts/wording';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import { useMutation } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { Bell, Check, Megaphone } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { getAlertPath } from '../alerts/alert-path';
import { NearbyCheckInDialog } from '../musters/nearby-check-in-dialog';
import { Annunciator } from '../ui/annunciator';
import { IconButton } from '../ui/buttons';
import { ChecklistRow } from '../ui/checklist';
import { notifyError } from '../ui/feedback';
import { formatter, t } from '../ui/format';
import { ListPanel } from '../ui/list-panel';
import { useEditor } from '../ui/use-editor';

function NearbyCheckInButton({ incidentId }: { incidentId: string }): ReactNode {
  const incident = useRecord('incident', incidentId);
  const editor = useEditor();
  if (incident?.status !== 'verified') return null;
  return (
    <>
      <IconButton
        icon={Megaphone}
        label={`Check in people near ${incident.title}`}
        onClick={editor.openNew}
      />
      {editor.props && <NearbyCheckInDialog incident={incident} {...editor.props} />}
    </>
  );
}

function AlertRow({ alert, now }: { alert: Alert; now: number }): ReactNode {
  const session = useSession();
  const emergency = useRecord('emergency', alert.emergencyId ?? '');
  const acknowledgement = useMutation({
    mutationFn: (id: string) =>
      session.executeCommand(alertCommands.acknowledgeAlert, {
        params: { id },
        body: { action: 'acknowledge' },
      }),
    onError: notifyError,
  });
  const isUnread = isUnreadAlert(alert);
  const { title, text: alertText } = formatAlert(alert, t);
  const text = emergency ? formatEmergencyStatus(emergency, t) : alertText;
  const path = getAlertPath(alert);
  const label = (
    <Text fw={isUnread ? 700 : 400}>
      {path ? (
        <Anchor component={Link} to={path} underline="hover" inherit>
          {title}
        </Anchor>
      ) : (
        title
      )}
    </Text>
  );
  return (
    <ChecklistRow label={label} description={joinParts([formatter.formatAge(alert.occurredAt, now), text])}>
      {Boolean(getAlertDetails(alert, 'nearby_incident')?.peopleCount) && (
        <NearbyCheckInButton incidentId={alert.refId} />
      )}
      {isUnread && (
        <IconButton
          icon={Check}
          label={`Mark as read: ${title}`}
          onClick={() => acknowledgement.mutate(alert.id)}
        />
      )}
    </ChecklistRow>
  );
}

export function AlertsPanel({ now }: { now: number }): ReactNode {
  const alerts = useOtherAlerts();
  const [unreadAlerts, readAlerts] = useMemo(() => partition(alerts, isUnreadAlert), [alerts]);
  const unreadCount = unreadAlerts.length;
  return (
    <ListPanel
      title="Other alerts"
      status={unreadCount > 0 && <Annunciator tone="accent" icon={Bell} label={`${unreadCount} unread`} />}
      items={[...unreadAlerts, ...readAlerts]}
      renderItem={(alert) => <AlertRow key={alert.id} alert={alert} now={now} />}
      syncStage="essentials"
      emptyText="No other alerts in the last 30 days."
    />
  );
}

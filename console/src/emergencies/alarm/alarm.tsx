import { useWindowEvent } from '@mantine/hooks';
import { startAnnouncingAlerts } from '@safety/client/alerts/announcer';
import { startConfirmingArrivals } from '@safety/client/emergencies/confirm-arrivals';
import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { useSession, useSessionState } from '@safety/client/react/session-hooks';
import type { Alert } from '@safety/core/alerts/records';
import { awaitsAnswerFrom, needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import type { Emergency } from '@safety/core/emergencies/records';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { getAlertPath } from '../../alerts/alert-path';
import { OPERATIONS_PATH } from '../../shell/paths';
import { useTabTitlePart } from '../../shell/tab-title';
import { t } from '../../ui/format';
import { AlarmSetupBar } from './alarm-setup';
import {
  createNotificationPresenter,
  refreshNotificationStatus,
  showBrowserNotification,
} from './browser-notifications';
import { EmergencyBanner } from './emergency-banner';
import { preventTabFreezing } from './prevent-freezing';
import { enableSound, startSiren } from './siren';

function formatTabTitle(emergency: Emergency, openCount: number): string {
  return `(${openCount}) ${needsAcknowledgement(emergency) ? '🚨 ' : ''}${formatEmergencyTitle(emergency, t)}`;
}

/** Returns a function that withdraws the notification. */
function announceLostConnection(): () => void {
  const notification = showBrowserNotification('Connection lost', {
    body: 'New emergencies will not appear in the console until it reconnects.',
    tag: 'connection-lost',
    requireInteraction: true,
  });
  return () => notification?.close();
}

/** Everything that announces an emergency, whichever page is open and whether or not the tab is visible. */
export function Alarm(): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const emergencies = useOpenEmergencies();
  // Drills sort last, but an unacknowledged one must still explain the siren.
  const unanswered = emergencies.find((emergency) => awaitsAnswerFrom(emergency, session.getUser().id));
  const headlineEmergency = unanswered ?? emergencies[0];
  const isSounding = unanswered !== undefined;
  const isOffline = useSessionState((state) => state.connection === 'offline');
  const openAlert = useEffectEvent((alert: Alert) => void navigate(getAlertPath(alert) ?? OPERATIONS_PATH));

  useEffect(() => preventTabFreezing(), []);
  useEffect(() => startConfirmingArrivals(session), [session]);
  useEffect(() => {
    const presenter = createNotificationPresenter((alert) => openAlert(alert));
    return startAnnouncingAlerts(session, t, presenter);
  }, [session]);
  useEffect(() => (isSounding ? startSiren() : undefined), [isSounding]);
  useEffect(() => (isOffline ? announceLostConnection() : undefined), [isOffline]);
  useTabTitlePart('alarm', headlineEmergency ? formatTabTitle(headlineEmergency, emergencies.length) : null);
  useWindowEvent('click', enableSound);
  useWindowEvent('keydown', enableSound);
  useWindowEvent('focus', refreshNotificationStatus);

  return (
    <>
      {headlineEmergency && <EmergencyBanner emergency={headlineEmergency} openCount={emergencies.length} />}
      <AlarmSetupBar />
    </>
  );
}

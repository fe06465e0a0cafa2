import { SECOND_MS } from '@safety/core/time';
import type { ServiceNotice } from '@safety/phone/device/device';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Handset } from '../handset';
import type { HandsetState, ShownNotification } from '../handset-state';
import { canRunCode } from '../suspension-rules';

const BANNER_DURATION_MS = 6 * SECOND_MS;
const SOUND_SUFFIXES = { once: '', looping: ' · Ringing', vibration: ' · Vibration only' };

interface OverlayProps {
  handset: Handset;
  onTap: (id: string) => void;
}

function NotificationCard(props: {
  notification: ShownNotification;
  onTap: OverlayProps['onTap'];
}): ReactNode {
  const { id, title, body, urgency, sound } = props.notification;
  return (
    <button className="system-notification" data-urgency={urgency} onClick={() => props.onTap(id)}>
      <small>
        Workforce Safety{urgency === 'emergency' && ' · Emergency'}
        {SOUND_SUFFIXES[sound]}
      </small>
      <strong>{title}</strong>
      {body}
    </button>
  );
}

export function NotificationBanner({ handset, onTap }: OverlayProps): ReactNode {
  const notifications = useStore(handset.store, (state) => state.shownNotifications);
  const [expiredNotifications, setExpiredNotifications] = useState(notifications);
  useEffect(() => {
    const timeout = setTimeout(() => setExpiredNotifications(notifications), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notifications]);

  const newest = notifications.at(-1);
  if (!newest || expiredNotifications.includes(newest)) return null;
  return (
    <div className="system system-banner">
      <NotificationCard notification={newest} onTap={onTap} />
    </div>
  );
}

function describeProcess(state: HandsetState): string {
  if (state.process === 'killed') return 'killed';
  return canRunCode(state) ? 'running' : 'suspended';
}

function ServiceCard({ notice }: { notice: ServiceNotice | null | undefined }): ReactNode {
  if (!notice) return null;
  return (
    <div className="system-notification">
      <strong>{notice.title}</strong>
      {notice.body}
    </div>
  );
}

export function LockScreen({ handset, onTap, onKill }: OverlayProps & { onKill: () => void }): ReactNode {
  const state = useStore(handset.store);
  return (
    <section className="system system-lock-screen" aria-label="Lock screen">
      <h2>Locked</h2>
      <div className="system-notification-list">
        {state.shownNotifications.toReversed().map((notification) => (
          <NotificationCard key={notification.id} notification={notification} onTap={onTap} />
        ))}
        <ServiceCard notice={state.backgroundTracking?.notice} />
        <ServiceCard notice={state.wakeLock} />
      </div>
      <p>The app is {describeProcess(state)}.</p>
      <div className="system-actions">
        {state.process !== 'killed' && <button onClick={onKill}>Kill the app</button>}
        <button onClick={() => handset.update({ isForeground: true })}>Unlock</button>
      </div>
    </section>
  );
}

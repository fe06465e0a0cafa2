import { SECOND_MS } from '@safety/core/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Handset } from '../handset';
import type { ShownNotification } from '../handset-state';

const BANNER_DURATION_MS = 6 * SECOND_MS;

interface OverlayProps {
  handset: Handset;
  onTap: (id: string) => void;
}

function NotificationCard(props: {
  notification: ShownNotification;
  onTap: OverlayProps['onTap'];
}): ReactNode {
  const { id, title, body, urgency } = props.notification;
  return (
    <button className="system-notification" data-urgency={urgency} onClick={() => props.onTap(id)}>
      <small>Workforce Safety{urgency === 'emergency' && ' · Emergency'}</small>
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

export function LockScreen({ handset, onTap }: OverlayProps): ReactNode {
  const notifications = useStore(handset.store, (state) => state.shownNotifications);
  const trackingNotice = useStore(handset.store, (state) => state.backgroundTracking?.notice);
  return (
    <section className="system system-lock-screen" aria-label="Lock screen">
      <h2>Locked</h2>
      <div className="system-notification-list">
        {notifications.toReversed().map((notification) => (
          <NotificationCard key={notification.id} notification={notification} onTap={onTap} />
        ))}
        {trackingNotice && (
          <div className="system-notification">
            <strong>{trackingNotice.title}</strong>
            {trackingNotice.body}
          </div>
        )}
      </div>
      <div className="system-actions">
        <button onClick={() => handset.update({ isForeground: true })}>Unlock</button>
      </div>
    </section>
  );
}

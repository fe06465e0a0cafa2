import type { NotificationPresenter } from '@safety/client/alerts/announcer';
import type { Alert } from '@safety/core/alerts/records';
import { attempt } from 'es-toolkit';
import { create } from 'zustand';

export type NotificationStatus = NotificationPermission | 'unsupported';

/** Safari on an iPad has no `Notification`, and no browser allows one without HTTPS. */
function readStatus(): NotificationStatus {
  return isSecureContext && 'Notification' in window ? Notification.permission : 'unsupported';
}

export const useNotificationStatus = create<NotificationStatus>(readStatus);

export function refreshNotificationStatus(): void {
  useNotificationStatus.setState((status) => (status === 'unsupported' ? status : readStatus()));
}

export async function requestNotificationPermission(): Promise<void> {
  await Notification.requestPermission();
  refreshNotificationStatus();
}

export function showBrowserNotification(title: string, options: NotificationOptions): Notification | null {
  refreshNotificationStatus();
  if (useNotificationStatus.getState() !== 'granted') return null;
  // Chrome on Android grants the permission, and then throws here.
  const [, notification] = attempt(() => new Notification(title, options));
  if (!notification) useNotificationStatus.setState('unsupported');
  return notification;
}

export function createNotificationPresenter(openAlert: (alert: Alert) => void): NotificationPresenter {
  const notifications = new Map<string, Notification | null>();
  const dismissNotification = (kind: string): void => notifications.get(kind)?.close();
  return {
    dismissNotification,
    showNotification(alert, { title, text: body, urgency }) {
      dismissNotification(alert.kind);
      const notification = showBrowserNotification(title, {
        body,
        // The same in every tab, so that they show one between them. A repeat has a new tag, and so pops up again.
        tag: alert.id + alert.notifiedAt,
        requireInteraction: urgency === 'emergency',
      });
      notification?.addEventListener('click', () => {
        window.focus();
        notification.close();
        openAlert(alert);
      });
      notifications.set(alert.kind, notification);
    },
  };
}

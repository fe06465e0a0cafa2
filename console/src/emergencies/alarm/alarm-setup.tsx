import { Button, Text } from '@mantine/core';
import { BellOff, BellRing, Volume2, VolumeX } from 'lucide-react';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import classes from './alarm.module.css';
import {
  requestNotificationPermission,
  showBrowserNotification,
  useNotificationStatus,
  type NotificationStatus,
} from './browser-notifications';
import { enableSound, isSoundEnabled, playSirenOnce, subscribeToSoundState } from './siren';

const NOTIFICATION_ADVICE: Record<Exclude<NotificationStatus, 'granted'>, string> = {
  default: 'Allow them to see emergencies while you work in another window.',
  denied: 'Your browser blocks them. Allow them in its settings for this site.',
  unsupported: 'This browser cannot show them here, so keep this tab in view.',
};

const useIsSoundEnabled = (): boolean => useSyncExternalStore(subscribeToSoundState, isSoundEnabled);

function SoundWarning(): ReactNode {
  return (
    <section aria-label="Alarm sound" className={classes.setupBar}>
      <VolumeX size={20} aria-hidden />
      <Text className={classes.text}>
        <b>Sound is off.</b> Your browser plays no alarm until you click on this page.
      </Text>
      <Button color="caution" onClick={enableSound}>
        Turn on sound
      </Button>
    </section>
  );
}

/** Asks for sound first, then for notifications. Only the second request can be put off. */
export function AlarmSetupBar(): ReactNode {
  const hasSound = useIsSoundEnabled();
  const status = useNotificationStatus();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasSound) return <SoundWarning />;
  if (status === 'granted' || isDismissed) return null;
  return (
    <section aria-label="Alarm notifications" className={classes.setupBar}>
      <BellOff size={20} aria-hidden />
      <Text className={classes.text}>
        <b>Notifications are off.</b> {NOTIFICATION_ADVICE[status]}
      </Text>
      <Button variant="default" onClick={() => setIsDismissed(true)}>
        Not now
      </Button>
      {status === 'default' && (
        <Button color="caution" onClick={() => void requestNotificationPermission()}>
          Allow notifications
        </Button>
      )}
    </section>
  );
}

function testAlarm(): void {
  playSirenOnce();
  showBrowserNotification('Test alarm', { body: 'An emergency appears like this. Nobody else was alerted.' });
}

/** Whether this browser can get the user's attention, and a way to try it. */
export function AlarmControls(): ReactNode {
  const hasSound = useIsSoundEnabled();
  const hasNotifications = useNotificationStatus() === 'granted';
  return (
    <>
      {hasSound ? (
        <Annunciator tone="neutral" icon={Volume2} label="Sound on" />
      ) : (
        <Annunciator tone="caution" icon={VolumeX} label="Sound off" isSolid />
      )}
      {hasNotifications ? (
        <Annunciator tone="neutral" icon={BellRing} label="Notifications on" />
      ) : (
        <Annunciator tone="caution" icon={BellOff} label="Notifications off" />
      )}
      <Button variant="default" onClick={testAlarm}>
        Test alarm
      </Button>
    </>
  );
}

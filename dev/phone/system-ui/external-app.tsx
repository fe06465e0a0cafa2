import { ALARM_SETTINGS, type AlarmSetting } from '@safety/core/phone-checks/problems';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Handset } from '../handset';
import type { OpenedApp } from '../handset-state';
import { PERMISSION_LABELS, PERMISSION_NAMES } from '../permission-labels';
import { SystemDialog } from './system-dialog';

const APP_TITLES: Record<OpenedApp['app'], string> = {
  sms: 'Messages',
  call: 'Phone',
  directions: 'Maps',
  browser: 'Browser',
  settings: 'System settings',
};

function PermissionSettings({ handset }: { handset: Handset }): ReactNode {
  const permissions = useStore(handset.store, (state) => state.permissions);
  return PERMISSION_NAMES.map((name) => (
    <label key={name}>
      {PERMISSION_LABELS[name]}
      <input
        type="checkbox"
        checked={permissions[name] === 'granted'}
        onChange={({ target }) =>
          handset.update({ permissions: { [name]: target.checked ? 'granted' : 'denied' } })
        }
      />
    </label>
  ));
}

const ALARM_SETTING_LABELS: Record<AlarmSetting, string> = {
  doNotDisturb: 'Override Do Not Disturb',
  fullScreen: 'Full-screen notifications',
  exactAlarms: 'Alarms and reminders',
  battery: 'Unrestricted battery',
};

function AlarmSettingSwitches({ handset }: { handset: Handset }): ReactNode {
  const alarmSettings = useStore(handset.store, (state) => state.alarmSettings);
  return ALARM_SETTINGS.map((name) => (
    <label key={name}>
      {ALARM_SETTING_LABELS[name]}
      <input
        type="checkbox"
        checked={alarmSettings[name]}
        onChange={({ target }) => handset.update({ alarmSettings: { [name]: target.checked } })}
      />
    </label>
  ));
}

function AppContent({ openedApp, handset }: { openedApp: OpenedApp; handset: Handset }): ReactNode {
  switch (openedApp.app) {
    case 'sms':
      return (
        <>
          <p>To {openedApp.phoneNumber}</p>
          <p className="system-message">{openedApp.text}</p>
        </>
      );
    case 'call':
      return <p>Calling {openedApp.phoneNumber}…</p>;
    case 'directions':
      return (
        <p>
          Directions to {openedApp.destination.lat.toFixed(5)}, {openedApp.destination.lng.toFixed(5)}
        </p>
      );
    case 'browser':
      return <p>{openedApp.url}</p>;
    case 'settings':
      return (
        <>
          <PermissionSettings handset={handset} />
          <AlarmSettingSwitches handset={handset} />
        </>
      );
  }
}

/** Shows what the app last handed to another app. Nothing is really sent or dialled. */
export function ExternalApp({ handset }: { handset: Handset }): ReactNode {
  const openedApp = useStore(handset.store, (state) => state.openedApps.at(-1));
  const [closedApp, setClosedApp] = useState(openedApp);
  if (!openedApp || openedApp === closedApp) return null;

  return (
    <SystemDialog
      title={APP_TITLES[openedApp.app]}
      actions={{ 'Back to the app': () => setClosedApp(openedApp) }}
    >
      <AppContent openedApp={openedApp} handset={handset} />
    </SystemDialog>
  );
}

import type { Point } from '@safety/core/geography/position';
import { findKey, isEqual } from 'es-toolkit';
import { Lock, MapPinOff, RotateCw, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { GOMA, NAIROBI } from '../demo/sites';
import { PERMISSION_LABELS, PERMISSION_NAMES } from '../phone/permission-labels';
import type { DemoPhone } from './demo-phone';

const PLACES = [NAIROBI.workplace, NAIROBI.hazard, NAIROBI.office, GOMA.office];
const POSITIONS: Record<string, Point | null> = {
  ...Object.fromEntries(PLACES.map(({ name, lat, lng }) => [name, { lat, lng }])),
  'No satellite signal': null,
};
const PERMISSION_STATUSES = {
  Allowed: 'granted',
  Denied: 'denied',
  'Not asked yet': 'undetermined',
} as const;
const SCREEN_LOCKS = { Fingerprint: true, None: false };
const BATTERY_LEVELS = { '80%': 0.8, '30%': 0.3, '5%': 0.05 };
const LANGUAGE_TAGS = { English: 'en-GB', Français: 'fr-FR', Español: 'es-CO', العربية: 'ar-JO' };

interface SelectRowProps<Value> {
  label: string;
  /** Values by their label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

function SelectRow<Value>({ label, options, value, onChange }: SelectRowProps<Value>): ReactNode {
  return (
    <label className="row">
      {label}
      <select
        value={findKey(options, (option) => isEqual(option, value))}
        onChange={({ target }) => onChange(options[target.value] as Value)}
      >
        {Object.keys(options).map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

export function HandsetControls({ phone }: { phone: DemoPhone }): ReactNode {
  const state = useStore(phone.store);
  const { isOnline, isLocationEnabled, isForeground } = state;

  function changeLanguage(languageTag: string): void {
    phone.update({ languageTag });
    void phone.relaunch();
  }

  return (
    <div className="controls">
      <div className="switches">
        <button aria-pressed={!isOnline} onClick={() => phone.update({ isOnline: !isOnline })}>
          <WifiOff size={16} /> Offline
        </button>
        <button
          aria-pressed={!isLocationEnabled}
          onClick={() => phone.update({ isLocationEnabled: !isLocationEnabled })}
        >
          <MapPinOff size={16} /> GPS off
        </button>
        <button aria-pressed={!isForeground} onClick={() => phone.update({ isForeground: !isForeground })}>
          <Lock size={16} /> Locked
        </button>
        <button onClick={() => void phone.relaunch()}>
          <RotateCw size={16} /> Relaunch
        </button>
      </div>
      <SelectRow
        label="Position"
        options={POSITIONS}
        value={state.position}
        onChange={(position) => phone.update({ position })}
      />
      <details>
        <summary>Permissions, battery and language</summary>
        {PERMISSION_NAMES.map((name) => (
          <SelectRow
            key={name}
            label={PERMISSION_LABELS[name]}
            options={PERMISSION_STATUSES}
            value={state.permissions[name]}
            onChange={(status) => phone.update({ permissions: { [name]: status } })}
          />
        ))}
        <SelectRow
          label="Screen lock"
          options={SCREEN_LOCKS}
          value={state.hasScreenLock}
          onChange={(hasScreenLock) => phone.update({ hasScreenLock })}
        />
        <SelectRow
          label="Battery"
          options={BATTERY_LEVELS}
          value={state.batteryLevel}
          onChange={(batteryLevel) => phone.update({ batteryLevel })}
        />
        <SelectRow
          label="Language"
          options={LANGUAGE_TAGS}
          value={state.languageTag}
          onChange={changeLanguage}
        />
      </details>
    </div>
  );
}

import { BatteryMedium, Navigation, Plane, Wifi } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ClockTime } from './clock-controls';
import type { DemoPhone } from './demo-phone';
import { HandsetControls } from './handset-controls';
import './phone-column.css';

function StatusBar({ phone }: { phone: DemoPhone }): ReactNode {
  const { isOnline, backgroundTracking, batteryLevel } = useStore(phone.store);
  return (
    <div className="status-bar">
      <ClockTime timeStyle="short" />
      {backgroundTracking && <Navigation size={12} role="img" aria-label="Tracking position" />}
      {isOnline ? <Wifi size={14} /> : <Plane size={14} />}
      <BatteryMedium size={16} />
      {Math.round((batteryLevel ?? 0) * 100)}%
    </div>
  );
}

export function PhoneColumn({ phone }: { phone: DemoPhone }): ReactNode {
  const { name, role } = phone.owner;
  return (
    <section className="phone" aria-label={name}>
      <div className="phone-title">
        <h2>{name}</h2>
        <span className="caption annunciator">{role}</span>
      </div>
      <div className="handset bezel">
        <StatusBar phone={phone} />
        <iframe
          title={`The ${role}’s phone`}
          src={`/phone/?phone=${phone.name}`}
          onLoad={({ currentTarget }) => phone.attachFrame(currentTarget)}
        />
      </div>
      <HandsetControls phone={phone} />
    </section>
  );
}

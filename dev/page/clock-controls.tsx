import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { useEffect, useState, type ReactNode } from 'react';
import { advanceClock, useDemoStore } from './demo-store';

const JUMPS_MINUTES = [1, 5, 10, 60];

export function ClockTime({ timeStyle }: { timeStyle: 'short' | 'medium' }): ReactNode {
  const clockOffsetMs = useDemoStore((state) => state.clockOffsetMs);
  const [systemTime, setSystemTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setSystemTime(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, []);
  return <time>{new Date(systemTime + clockOffsetMs).toLocaleTimeString('en-GB', { timeStyle })}</time>;
}

export function ClockControls(): ReactNode {
  const isDisabled = useDemoStore((state) => state.isClockMoving || state.isServerDown);
  return (
    <div className="clock" role="group" aria-label="Move the clock forward">
      <div className="readout">
        <span className="caption">Clock</span>
        <ClockTime timeStyle="medium" />
      </div>
      {JUMPS_MINUTES.map((minutes) => (
        <button
          key={minutes}
          className="button"
          disabled={isDisabled}
          onClick={() => void advanceClock(minutes * MINUTE_MS)}
        >
          +{minutes} min
        </button>
      ))}
    </div>
  );
}

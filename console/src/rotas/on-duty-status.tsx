import type { Schedule } from '@safety/core/rotas/records';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { formatter } from '../ui/format';

export function OnDutyStatus({ schedule: { onDuty } }: { schedule: Schedule }): ReactNode {
  if (!onDuty) return <Annunciator tone="caution" label="Nobody" />;
  return (
    <>
      <b>{onDuty.name}</b>
      {onDuty.endsAt && ` until ${formatter.formatDateTime(onDuty.endsAt)}`}
    </>
  );
}

import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { findLatestSos } from '@safety/client/sos/sos-status';
import type { Sos } from '@safety/core/sos/records';
import { useMemo } from 'react';

export function useLatestSos(): Sos | undefined {
  const records = useRecords('sos');
  const userId = useUser().id;
  return useMemo(() => findLatestSos(records, userId), [records, userId]);
}

import { findLatestSos } from '@safety/client/sos/sos-status';
import type { Sos } from '@safety/core/sos/records';
import { useMemo } from 'react';
import { useRecords, useUser } from '../app/hooks';

export function useLatestSos(): Sos | undefined {
  const records = useRecords('sos');
  const userId = useUser().id;
  return useMemo(() => findLatestSos(records, userId), [records, userId]);
}

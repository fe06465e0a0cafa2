import type { TeamResponse } from '@safety/core/musters/records';
import { useRecordsWhileFocused } from '../app/focus-hooks';

export function useResponses(): readonly TeamResponse[] {
  return useRecordsWhileFocused((view) => view.list('response'));
}

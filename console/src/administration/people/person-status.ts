import type { User } from '@safety/core/accounts/records';
import { Ban, Check, Eraser, UserMinus } from 'lucide-react';
import type { AnnunciatorProps } from '../../ui/annunciator';

export const PERSON_STATUSES = {
  active: { tone: 'neutral', icon: Check, label: 'Active' },
  deactivated: { tone: 'caution', icon: Ban, label: 'Deactivated' },
  removed: { tone: 'neutral', icon: UserMinus, label: 'Removed' },
  erased: { tone: 'neutral', icon: Eraser, label: 'Erased' },
} satisfies Record<string, AnnunciatorProps>;

export type PersonStatus = keyof typeof PERSON_STATUSES;

export function getPersonStatus(user: User): PersonStatus {
  return user.departure ?? (user.active ? 'active' : 'deactivated');
}

import { useRecords } from '@safety/client/react/record-hooks';
import { canBeOnDuty } from '@safety/core/rotas/records';
import { getPickerProps } from '../ui/picker-props';
import { formatStaffName } from './wording';

/** Offers everyone who can be on duty, and those of `storedIds` who no longer can. */
export function useStaffPicker(storedIds: readonly string[] = []): ReturnType<typeof getPickerProps> {
  const staff = useRecords('user').filter((user) => canBeOnDuty(user) || storedIds.includes(user.id));
  return getPickerProps(staff, formatStaffName);
}

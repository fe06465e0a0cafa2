import type { PlaceType } from '@safety/core/places/commands';
import { placeRefusals } from '@safety/core/places/refusals';
import { Problem } from '@safety/core/problem';
import type { RecordOf } from '@safety/core/records';
import type { Transaction } from '../engine/writes/transaction';

/** Like `tx.require`, worded for someone whose edit arrives after the place was deleted. */
export async function requirePlace<Type extends PlaceType>(
  tx: Transaction,
  type: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const place = await tx.get(type, id);
  if (!place) throw new Problem('not_found', placeRefusals.deleted);
  return place;
}

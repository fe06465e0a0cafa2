import { Problem } from '@safety/core/problem';
import { createSos, type SosInput } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import { openCauses } from '../emergencies/open-causes';
import { reportPhoneState, toPhoneState } from '../emergencies/positions';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';

interface RaisedSos {
  id: string;
  userId: string;
  input: SosInput;
  issuedAt: string;
  isFromLostPhone: boolean;
}

/** Never a drill. */
export async function findOpenSos(tx: ReadTransaction, userId: string): Promise<Sos | undefined> {
  const [openSos] = await tx.find('sos', (query) =>
    query.where('userId', '=', userId).where('resolvedAt', 'is', null).where('drill', '=', false).limit(1),
  );
  return openSos;
}

/** Raises SOS `id` for `userId` or, if it exists, adds the position in `input` to their emergency. */
export async function raiseSos(
  tx: Transaction,
  { id, userId, input, issuedAt, isFromLostPhone }: RaisedSos,
): Promise<void> {
  const existing = await tx.get('sos', id);
  const phoneState = toPhoneState(input, issuedAt);
  if (existing) {
    if (existing.userId !== userId) throw new Problem('forbidden', 'This SOS belongs to someone else.');
    return reportPhoneState(tx, userId, phoneState);
  }

  const sos = createSos(id, await tx.require('user', userId), input, issuedAt);
  await openCauses(tx, [
    {
      kind: 'sos',
      refId: id,
      subjectId: userId,
      openedAt: issuedAt,
      phoneState,
      drill: sos.drill,
      isFromLostPhone,
    },
  ]);
  tx.insert('sos', sos);
}

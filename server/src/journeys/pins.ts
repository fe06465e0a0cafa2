import type { PinSet } from '@safety/core/emergencies/pins/records';
import { getLastReportAt } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import { needsPin, type JourneyUpdate } from '@safety/core/journeys/transitions';
import type { Viewer } from '@safety/core/viewer';
import { sortBy } from 'es-toolkit';
import { isPinOf, recordPinEntry, requirePin, type PinEntry } from '../emergencies/pins/verification';
import type { Transaction } from '../engine/writes/transaction';

interface PinCheck {
  viewer: Viewer;
  journey: Journey;
  update: JourneyUpdate;
  entry: PinEntry;
  at: string;
}

/** A phone that was offline could not know that a fellow traveller has PINs. */
function wasKnown({ secret }: PinSet, { journey, at }: PinCheck): boolean {
  const knownSince = [secret?.requiredSince ?? '', journey.receivedAt ?? ''].sort().at(-1) ?? '';
  // The caller chooses `at`, but not when the previous report was made.
  return at >= knownSince || (getLastReportAt(journey) ?? '') >= knownSince;
}

/** Whose PIN the write must carry. Otherwise a captor would only have to pick the traveller who has none. */
async function findPinOwnerId(tx: Transaction, check: PinCheck): Promise<string> {
  const { viewer, journey, update, entry } = check;
  if (!journey.userIds.includes(viewer.userId)) return viewer.userId;
  if (update.pinUserId && journey.userIds.includes(update.pinUserId)) return update.pinUserId;

  const pinSets = sortBy(await tx.getMany('pinSet', journey.userIds), [
    ({ id }) => Number(id !== viewer.userId),
  ]);
  const { pin } = entry;
  const owner =
    pinSets.find((pinSet) => pin && isPinOf(tx.secrets, pinSet, pin)) ??
    pinSets.find((pinSet) => pinSet.id === viewer.userId || pin !== undefined || wasKnown(pinSet, check));
  return owner?.id ?? viewer.userId;
}

/** Refuses a wrong or missing PIN for a write that postpones or ends the watch. Any PIN can raise its alarm. */
export async function checkJourneyPin(tx: Transaction, check: PinCheck): Promise<void> {
  const { viewer, journey, update, entry, at } = check;
  const { id: userId, role } = await tx.require('user', await findPinOwnerId(tx, check));
  const owner = { ...viewer, userId, role };
  const occasion = { at, task: journey.title };
  if (needsPin(journey, update)) await requirePin(tx, owner, entry, occasion);
  else await recordPinEntry(tx, owner, entry, occasion);
}

import type { Cause, EmergencyKind } from '@safety/core/emergencies/causes';
import { NO_POSITION, type Emergency } from '@safety/core/emergencies/records';
import { getCauseProgress } from '@safety/core/emergencies/sources';
import type { EmergencySourceType } from '@safety/core/emergency-sources';
import { isServerOnlyChange, type AnyRecord, type RecordOf } from '@safety/core/records';
import { difference, differenceBy, identity, isEqual } from 'es-toolkit';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import { saveFrozenCopy } from './coerced-actions';

interface CauseFollower<Type extends EmergencySourceType> {
  kind: EmergencyKind;
  type: Type;
  getSourceId?: (cause: Cause, emergency: Emergency) => string;
  /** The source in the state that its cause has reached. It already has the new `progress`. */
  applyCause?: (source: RecordOf<Type>, cause: Cause, emergency: Emergency, now: string) => RecordOf<Type>;
}

/** Keeps the SOS, timer or answer behind each cause of one kind in step with that cause. */
export function followCauses<Type extends EmergencySourceType>({
  kind,
  type,
  getSourceId = ({ refId }) => refId,
  applyCause = identity,
}: CauseFollower<Type>): Observer[] {
  const listLinks = (emergency: Emergency): { emergency: Emergency; cause: Cause; sourceId: string }[] =>
    emergency.causes
      .filter((cause) => cause.kind === kind)
      .map((cause) => ({ emergency, cause, sourceId: getSourceId(cause, emergency) }));
  const updateSource = (
    source: RecordOf<Type>,
    cause: Cause,
    emergency: Emergency,
    now: string,
  ): RecordOf<Type> =>
    applyCause({ ...source, progress: getCauseProgress(emergency, cause) }, cause, emergency, now);

  const followEmergencies = observeRecords('emergency', async (tx, changes) => {
    const links = changes.flatMap(({ previous, current }) => {
      if (!current || (previous && isServerOnlyChange('emergency', previous, current))) return [];
      // The source of a cause that has left the list gives up its position now, since no later purge reaches it.
      const droppedCauses = differenceBy(previous?.causes ?? [], current.causes, ({ id }) => id);
      const droppedLinks =
        droppedCauses.length > 0 ? listLinks({ ...current, ...NO_POSITION, causes: droppedCauses }) : [];
      return [...droppedLinks, ...listLinks(current)].map((link) => ({
        isNew: !previous?.causes.some(({ id }) => id === link.cause.id),
        ...link,
      }));
    });
    await tx.getMany(
      type,
      links.map(({ sourceId }) => sourceId),
    );
    await tx.stageEach(links, ({ emergency, cause, sourceId, isNew }) => {
      const source = tx.getLoaded(type, sourceId);
      if (source && (isNew || source.progress?.causeId === cause.id))
        tx.update(type, updateSource(source, cause, emergency, tx.timestamp));
    });
  });

  // When someone under duress seems to close an emergency, its sources must seem to end too.
  const followFrozenCopies = observeRecords('frozenView', async (tx, changes) => {
    for (const { id: userId, previous, current } of changes) {
      if (!current) continue;
      const changedCopies = difference(
        Object.values(current.records),
        Object.values(previous?.records ?? {}),
      ) as AnyRecord[];
      for (const { emergency, cause, sourceId } of changedCopies
        .filter((copy) => 'causes' in copy)
        .flatMap(listLinks)) {
        const source = current.records[sourceId] as RecordOf<Type> | undefined;
        if (
          source?.progress?.causeId === cause.id &&
          !isEqual(source.progress, getCauseProgress(emergency, cause))
        )
          await saveFrozenCopy(tx, userId, type, updateSource(source, cause, emergency, tx.timestamp));
      }
    }
  });
  return [followEmergencies, followFrozenCopies];
}

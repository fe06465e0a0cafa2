import type { Command } from '@safety/core/command-definition';
import type { idParamsSchema } from '@safety/core/fields';
import { placeCommands } from '@safety/core/places/commands';
import { canLimitToTeams, type AssemblyPoint, type Poi } from '@safety/core/places/records';
import { placeRefusals } from '@safety/core/places/refusals';
import { createFieldProblem, Problem } from '@safety/core/problem';
import { canSeeRecord, type RecordOf } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { difference } from 'es-toolkit';
import type { ZodUndefined } from 'zod';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { findLocality } from '../geography/geography';
import { requirePlace } from './require-place';

type PointType = 'poi' | 'assemblyPoint';

interface Edit {
  viewer: Viewer;
  issuedAt: string;
}

function assertVisible(viewer: Viewer, type: PointType, point: Poi | AssemblyPoint | undefined): void {
  if (point && !canSeeRecord(viewer, type, point)) throw new Problem('forbidden', placeRefusals.otherTeams);
}

/** Without `teamIds`, the point keeps those that it has. */
async function savePoint<Type extends PointType>(
  tx: Transaction,
  { viewer, issuedAt }: Edit,
  type: Type,
  fields: Omit<RecordOf<Type>, 'orgId' | 'teamIds' | 'locality'> &
    Pick<AssemblyPoint, 'id' | 'lat' | 'lng'> &
    Partial<Pick<Poi, 'teamIds' | 'type'>>,
): Promise<void> {
  const current = await tx.get<PointType>(type, fields.id);
  assertVisible(viewer, type, current);
  const currentIds = current?.teamIds ?? [];
  const teamIds = !fields.type || canLimitToTeams(fields.type) ? (fields.teamIds ?? currentIds) : [];
  const addedIds = difference(teamIds, currentIds);
  // A team can be deleted while a write is queued. Its id then shows the point to nobody.
  const wasQueued = issuedAt < tx.timestamp;
  if (!wasQueued && (await tx.getMany('team', addedIds)).length < addedIds.length)
    throw createFieldProblem('teamIds', placeRefusals.unknownTeam);
  tx.upsert<PointType>(type, {
    ...fields,
    orgId: tx.orgId,
    teamIds,
    locality: findLocality(fields),
  });
}

/** Deleting a missing place succeeds: another manager may have deleted it while this write was queued. */
function handleDeletion(command: Command<typeof idParamsSchema, ZodUndefined, PointType>): CommandHandler {
  return handleCommand(command, {
    async run(tx, { viewer, params }) {
      const point = await tx.get(command.recordType, params.id);
      assertVisible(viewer, command.recordType, point);
      if (point) tx.remove(command.recordType, point);
    },
  });
}

export const pointCommands = [
  handleCommand(placeCommands.savePoi, {
    run: (tx, call) => savePoint(tx, call, 'poi', { ...call.body, ...call.params }),
  }),
  handleCommand(placeCommands.saveAssemblyPoint, {
    run: (tx, call) => savePoint(tx, call, 'assemblyPoint', { ...call.body, ...call.params }),
  }),
  handleCommand(placeCommands.updatePoi, {
    run: async (tx, call) =>
      savePoint(tx, call, 'poi', { ...(await requirePlace(tx, 'poi', call.params.id)), ...call.body }),
  }),
  handleCommand(placeCommands.updateAssemblyPoint, {
    async run(tx, call) {
      const point = await requirePlace(tx, 'assemblyPoint', call.params.id);
      await savePoint(tx, call, 'assemblyPoint', { ...point, ...call.body });
    },
  }),
  handleDeletion(placeCommands.deletePoi),
  handleDeletion(placeCommands.deleteAssemblyPoint),
];

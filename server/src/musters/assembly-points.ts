import type { MusterPoint, TeamRequest } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { toMusterPoint } from '@safety/core/musters/requests';
import { createFieldProblem } from '@safety/core/problem';
import { sql } from 'kysely';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

function readDeletedPoints(tx: Transaction, pointIds: string[]): Promise<MusterPoint[]> {
  return tx.readSql(({ db }) =>
    db
      .selectFrom('deletedAssemblyPoints')
      .selectAll()
      .where('orgId', '=', tx.orgId)
      .where('id', 'in', pointIds)
      .execute(),
  );
}

/** The points of a new muster. Its sender may have been offline when one of them was created or deleted. */
export async function requireMusterPoints(
  tx: Transaction,
  pointIds: string[],
  unsentPoints: MusterPoint[],
): Promise<MusterPoint[]> {
  const storedPoints = await tx.getMany('assemblyPoint', pointIds);
  const deletedPoints = storedPoints.length < pointIds.length ? await readDeletedPoints(tx, pointIds) : [];
  const knownPoints = [...storedPoints, ...unsentPoints, ...deletedPoints];
  return pointIds.map((pointId) => {
    const point = knownPoints.find(({ id }) => id === pointId);
    if (!point) throw createFieldProblem('assemblyPointIds', musterRefusals.unknownPoint);
    return point;
  });
}

export function assertAssemblyPointIsListed(request: TeamRequest, assemblyPointId?: string | null): void {
  if (assemblyPointId && !request.assemblyPointIds.includes(assemblyPointId))
    throw createFieldProblem('assemblyPointId', musterRefusals.unlistedPoint);
}

async function saveDeletedPoint(tx: Transaction, point: MusterPoint): Promise<void> {
  await tx.writeSql(({ db }) =>
    db
      .insertInto('deletedAssemblyPoints')
      .values({ orgId: tx.orgId, ...point })
      .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(point))
      .execute(),
  );
}

async function updateOpenMusters(tx: Transaction, point: MusterPoint): Promise<void> {
  const requests = await tx.find('request', (query) =>
    query.where('closedAt', 'is', null).where(sql<boolean>`${point.id} = ANY(assembly_point_ids)`),
  );
  for (const request of requests) {
    const assemblyPoints = request.assemblyPoints.map((copy) => (copy.id === point.id ? point : copy));
    tx.update('request', { ...request, assemblyPoints });
  }
}

export const followAssemblyPoints = observeRecords('assemblyPoint', async (tx, changes) => {
  for (const { previous, current } of changes) {
    if (current) await updateOpenMusters(tx, toMusterPoint(current));
    else if (previous) await saveDeletedPoint(tx, toMusterPoint(previous));
  }
});

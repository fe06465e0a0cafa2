import { musterCommands } from '@safety/core/musters/commands';
import { musterRefusals } from '@safety/core/musters/refusals';
import { createVisitor, wasOpenAt } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../engine/writes/handlers';
import { assertAssemblyPointIsListed } from './assembly-points';
import { requireControlledRequest } from './update-request';

export const addVisitor = handleCommand(musterCommands.addVisitor, {
  async run(tx, { viewer, params, body, issuedAt }) {
    const request = await requireControlledRequest(tx, viewer, params.id);
    const existing = await tx.get('visitor', params.visitorId);
    if (existing?.requestId === request.id) return;
    if (existing) throw new Problem('conflict', 'This visitor belongs to another request.');
    if (request.kind === 'notice') throw new Problem('conflict', 'A notice has no visitors.');
    assertAssemblyPointIsListed(request, body.assemblyPointId);
    tx.insert('visitor', createVisitor(params.visitorId, request, body, issuedAt));
  },
});

export const removeVisitor = handleCommand(musterCommands.removeVisitor, {
  async run(tx, { viewer, params, issuedAt }) {
    const request = await requireControlledRequest(tx, viewer, params.id);
    const visitor = await tx.get('visitor', params.visitorId);
    if (visitor?.requestId !== request.id) return;
    if (!wasOpenAt(request, issuedAt)) throw new Problem('conflict', musterRefusals.boardFrozen);
    tx.remove('visitor', visitor);
  },
});

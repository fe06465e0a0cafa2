import { emergencyCommands } from '@safety/core/emergencies/commands';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../engine/writes/handlers';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { resumeLadder } from './escalation';
import { acknowledgeEmergency, closeEmergency, markRecipientReached } from './lifecycle';
import { applyPositionReport } from './positions';
import { addNote, addTimelineEntry, toPerson } from './timeline';

export const updateEmergency = handleCommand(emergencyCommands.updateEmergency, {
  async run(tx, { viewer, params, body, issuedAt: at }) {
    const emergency = await tx.requireVisible(viewer, 'emergency', params.id);
    const person = toPerson(viewer);
    switch (body.action) {
      case 'acknowledge':
        await acknowledgeEmergency(tx, emergency, person, at);
        break;
      case 'note':
        addNote(tx, emergency, person, body.note, at);
        break;
      case 'close':
        // If someone else closed it first, their outcome stands, but the note is not lost.
        if (emergency.state === 'closed' && body.note) addNote(tx, emergency, person, body.note, at);
        else closeEmergency(tx, emergency, { by: person, at, outcome: body.outcome, note: body.note });
        break;
      case 'escalate':
        if (emergency.state === 'closed') throw new Problem('conflict', 'This emergency is already closed.');
        await resumeLadder(tx, addTimelineEntry(tx, emergency, { event: 'escalated', people: [person], at }));
    }
  },
});

export const confirmArrival = handleCommand(emergencyCommands.confirmArrival, {
  async run(tx, { viewer, params, issuedAt }) {
    markRecipientReached(
      tx,
      await tx.requireVisible(viewer, 'emergency', params.id),
      viewer.userId,
      issuedAt,
    );
  },
});

export const reportPosition = handleCommand(emergencyCommands.reportPosition, {
  async run(tx, { viewer, params, body, issuedAt }) {
    const emergency = await tx.require('emergency', params.id);
    if (emergency.subjectId !== viewer.userId || emergency.kind === 'duress')
      throw createNotFoundProblem('emergency');
    applyPositionReport(tx, emergency, body, issuedAt);
  },
});

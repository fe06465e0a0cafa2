import { caseCommands } from '@safety/core/cases/commands';
import type { CaseEvent, PersonStatus } from '@safety/core/cases/events';
import type { AffectedPerson } from '@safety/core/cases/records';
import { createFieldProblem } from '@safety/core/problem';
import { addToTimestamp, SECOND_MS } from '@safety/core/time';
import { handleCommand } from '../../engine/writes/handlers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { requireCase, requireCaseForQueuedWrite } from '../access';
import { appendEvents, assertBelowLimit } from './log';

const REPEAT_WINDOW_MS = 10 * SECOND_MS;

/** The same status set later is no repeat: it must outrank an older one that is still queued on another phone. */
function isRepeatedStatus(
  person: AffectedPerson | undefined,
  status: PersonStatus,
  issuedAt: string,
): boolean {
  if (person?.status !== status || !person.statusAt) return false;
  return issuedAt <= addToTimestamp(person.statusAt, REPEAT_WINDOW_MS);
}

async function planAddition(
  tx: ReadTransaction,
  personId: string,
  name: string | undefined,
): Promise<CaseEvent> {
  if (await tx.get('user', personId)) return { type: 'person_added', personId, name: null };
  if (!name) throw createFieldProblem('name', 'Someone who has no account needs a name');
  return { type: 'person_added', personId, name };
}

export const savePerson = handleCommand(caseCommands.savePerson, {
  async run(tx, call) {
    const { people } = await requireCaseForQueuedWrite(tx, call);
    const { personId } = call.params;
    const { name, status } = call.body;
    const person = people.find(({ id }) => id === personId);

    const events: CaseEvent[] = [];
    if (!person) {
      assertBelowLimit('people', people.length);
      events.push(await planAddition(tx, personId, name));
    }
    if (status && !isRepeatedStatus(person, status, call.issuedAt))
      events.push({ type: 'status_set', personId, status });
    await appendEvents(tx, call, events);
  },
});

export const removePerson = handleCommand(caseCommands.removePerson, {
  async run(tx, call) {
    const { people } = await requireCase(tx, call);
    const { personId } = call.params;
    if (people.some(({ id }) => id === personId))
      await appendEvents(tx, call, [{ type: 'person_removed', personId }]);
  },
});

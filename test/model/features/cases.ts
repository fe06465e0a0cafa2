import { randomUUID } from 'node:crypto';
import { caseCommands } from '@safety/core/cases/commands';
import { incidentCommands } from '@safety/core/incidents/commands';
import { RECORD_TYPES } from '@safety/core/records';
import { sortBy, xor } from 'es-toolkit';
import { queueWrite } from '../queue-write';

const PRIVATE_MARKER = 'Private words';

function createPrivateWords(world) {
  const words = `${PRIVATE_MARKER} ${world.privateWords.length}.`;
  world.privateWords.push(words);
  return words;
}

const findReport = ({ phone }) =>
  sortBy(phone.view.list('incident'), ['title']).findLast(({ status }) => status === 'submitted');

export const FEATURE = {
  workerAlertKinds: ['case_reply'],
  setUp: (world) => Object.assign(world, { privateWords: [], reportTitles: [] }),
  actions: {
    toggleHandler: {
      weight: 1,
      isPossible: (person, { admin, deputy }) => person === admin || person === deputy,
      async run({ person, world: { admin } }) {
        const { org } = await admin.get('/auth/session');
        await admin.patch('/org', { confidentialHandlerIds: xor(org.confidentialHandlerIds, [person.id]) });
      },
    },
    sendConfidentialReport: {
      weight: 1,
      isPossible: (person, { worker }) => person === worker,
      run(step) {
        const handlerIds = step.person.phone.view.list('reportHandler').map(({ id }) => id);
        step.person.caseId = randomUUID();
        const body = { confidential: true, notes: createPrivateWords(step.world), handlerIds };
        return queueWrite(step, caseCommands.sendReport, { id: step.person.caseId }, body);
      },
    },
    openCase: {
      weight: 1,
      isPossible: (person, { manager }) => person === manager,
      run(step) {
        step.person.caseId = randomUUID();
        return queueWrite(
          step,
          caseCommands.openCase,
          { id: step.person.caseId },
          { title: createPrivateWords(step.world) },
        );
      },
    },
    writeInCase: {
      weight: 1,
      isPossible: ({ caseId }) => caseId,
      run: (step) =>
        queueWrite(
          step,
          caseCommands.addEntry,
          { id: step.person.caseId, entryId: randomUUID() },
          { text: createPrivateWords(step.world) },
        ),
    },
    reportWithHiddenName: {
      weight: 1,
      isPossible: (person, { colleague }) => person === colleague,
      run(step) {
        const { org, reportTitles } = step.world;
        const body = org.buildReport({ title: `Report ${reportTitles.length}.`, hideReporter: true });
        reportTitles.push(body.title);
        return queueWrite(step, incidentCommands.reportIncident, { id: randomUUID() }, body);
      },
    },
    correctReport: {
      weight: 1,
      isPossible: (person, { manager }) => person === manager && findReport(person),
      run(step) {
        const title = `Corrected ${step.world.scenario.clock.getTime()}`;
        return queueWrite(
          step,
          incidentCommands.correctIncident,
          { id: findReport(step.person).id },
          { title },
        );
      },
    },
  },
  *checkStep({ world }) {
    for (const { name, phone } of world.people) {
      if (JSON.stringify(RECORD_TYPES.map((type) => phone.view.list(type))).includes(PRIVATE_MARKER))
        yield `5 Disclosure: ${name}'s phone has synced the text of a case`;
    }
    if (JSON.stringify(world.manager.phone.view.list('incident')).includes(world.colleague.id))
      yield "5 Disclosure: the manager's phone names a hidden reporter";
  },
  async *checkHistory({ world }) {
    const entries = JSON.stringify(await world.scenario.querySql('SELECT event FROM case_entries'));
    for (const words of world.privateWords) {
      const count = entries.split(words).length - 1;
      if (count !== 1) yield `6 Kept, 8 Twice: "${words}" is stored ${count} times`;
    }
    const incidents = JSON.stringify(await world.scenario.querySql('SELECT * FROM incidents'));
    for (const title of world.reportTitles) {
      if (!incidents.includes(title)) yield `6 Kept: "${title}" was overwritten`;
    }
  },
};

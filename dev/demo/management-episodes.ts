import { administrationCommands } from '@safety/core/administration/commands';
import { caseCommands } from '@safety/core/cases/commands';
import { musterCommands } from '@safety/core/musters/commands';
import { rotaCommands } from '@safety/core/rotas/commands';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { ADMIN, MANAGER, RESPONDER, WORKER } from './accounts';
import { getDemoId } from './demo-api';
import type { Episode, EpisodeContext } from './episode';
import { NAIROBI, SECOND_RESPONDER, SITES } from './sites';

/** A title in incidents.csv. */
const INVESTIGATED_INCIDENT = 'Outreach team followed from the clinic';
const NOTICE_READERS = [MANAGER, 'Brian Kiptoo', 'Grace Wanjiru'];

/** Nairobi keeps the default policy, which the dev page's exercises describe. */
async function replayRotaSetup({ api, getTime }: EpisodeContext): Promise<void> {
  const scheduleId = randomUUID();
  const policyId = randomUUID();
  await api.sendCommand(
    ADMIN,
    rotaCommands.saveSchedule,
    { id: scheduleId },
    {
      name: 'Duty officer',
      timeZone: 'Africa/Nairobi',
      startsAtLocal: `${toTimestamp(getTime()).slice(0, 10)}T08:00`,
      shiftLength: 1,
      shiftUnit: 'week',
      userIds: [RESPONDER, SECOND_RESPONDER].map(getDemoId),
    },
  );
  await api.sendCommand(
    ADMIN,
    rotaCommands.savePolicy,
    { id: policyId },
    {
      name: 'Duty officer first',
      steps: [
        { scheduleIds: [scheduleId], timeoutMinutes: 2 },
        { groups: ['teamManagers'], timeoutMinutes: 3 },
      ],
    },
  );
  const policyIds = { sos: policyId, help: policyId };
  for (const { teamName } of SITES.filter((site) => site !== NAIROBI))
    await api.sendCommand(
      ADMIN,
      administrationCommands.updateTeam,
      { id: getDemoId(teamName) },
      { policyIds },
    );
}

async function replayInvestigation({ api, advanceClock, getTime }: EpisodeContext): Promise<void> {
  const id = randomUUID();
  await api.sendCommand(
    MANAGER,
    caseCommands.openCase,
    { id },
    {
      title: 'Surveillance of the Kibera outreach team',
      memberIds: [getDemoId(RESPONDER)],
      incidentId: getDemoId(INVESTIGATED_INCIDENT),
    },
  );
  await api.sendCommand(
    MANAGER,
    caseCommands.savePerson,
    { id, personId: getDemoId(WORKER) },
    { status: 'safe' },
  );
  await advanceClock(35 * MINUTE_MS);
  await api.sendCommand(
    RESPONDER,
    caseCommands.addEntry,
    { id, entryId: randomUUID() },
    {
      text: 'The guard saw the same two men at the north gate last week. The team leaves at the same time every day.',
    },
  );
  await api.sendCommand(
    MANAGER,
    caseCommands.addAction,
    { id, actionId: randomUUID() },
    {
      title: 'Vary the outreach routes and departure times',
      ownerId: getDemoId(MANAGER),
      dueAt: toTimestamp(getTime() + 10 * DAY_MS),
    },
  );
}

async function replayNotice({ api, advanceClock, getTime }: EpisodeContext): Promise<void> {
  const id = randomUUID();
  await api.sendCommand(
    MANAGER,
    musterCommands.sendRequest,
    { id },
    {
      kind: 'notice',
      teamId: getDemoId(NAIROBI.teamName),
      message: 'Avoid Ngong Road until further notice. Use Mbagathi Way to reach the clinic.',
      expiresAt: toTimestamp(getTime() + 3 * DAY_MS),
    },
  );
  for (const name of NOTICE_READERS) {
    await advanceClock(2 * MINUTE_MS);
    await api.sendCommand(
      name,
      musterCommands.answerRequest,
      { id, userId: getDemoId(name) },
      { answer: 'read' },
    );
  }
}

/** A rota, an open case and a notice that is still in force when the demo starts. */
export const MANAGEMENT_EPISODES: Episode[] = [
  { hoursAgo: 58, replay: replayInvestigation },
  { hoursAgo: 46, replay: replayRotaSetup },
  { hoursAgo: 0.4, replay: replayNotice },
];

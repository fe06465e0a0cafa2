import { randomUUID } from 'node:crypto';
import type { EmergencyOutcome } from '@safety/core/emergencies/causes';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import { musterCommands } from '@safety/core/musters/commands';
import { placeCommands } from '@safety/core/places/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { getDemoId } from './demo-api';
import type { Episode, EpisodeContext } from './episode';
import { getGeofenceId } from './seed-organization';
import { COXS_BAZAR, CUCUTA, GOMA, NAIROBI, SITES, type Site } from './sites';

interface Closure {
  closedBy: string;
  outcome: EmergencyOutcome;
  note: string;
}

async function closeLatestEmergency(
  context: EpisodeContext,
  { closedBy, ...closure }: Closure,
): Promise<void> {
  const { api, advanceClock } = context;
  const params = { id: await context.findLatestEmergencyId() };
  await api.sendCommand(closedBy, emergencyCommands.confirmArrival, params, {});
  await advanceClock(40 * SECOND_MS);
  await api.sendCommand(closedBy, emergencyCommands.updateEmergency, params, { action: 'acknowledge' });
  await advanceClock(11 * MINUTE_MS);
  await api.sendCommand(closedBy, emergencyCommands.updateEmergency, params, { action: 'close', ...closure });
}

function replaySos(worker: string, { hazard: { lat, lng } }: Site, closure: Closure): Episode['replay'] {
  return async (context) => {
    await context.api.sendCommand(
      worker,
      sosCommands.raiseSos,
      { id: randomUUID() },
      { lat, lng, accuracyM: 12, drill: closure.outcome === 'drill' },
    );
    await closeLatestEmergency(context, closure);
  };
}

function replayMissedTimer(worker: string, task: string, closure: Closure): Episode['replay'] {
  return async (context) => {
    await context.api.sendCommand(
      worker,
      timerCommands.startTimer,
      { id: randomUUID() },
      { task, minutes: 45 },
    );
    await context.advanceClock(47 * MINUTE_MS);
    await closeLatestEmergency(context, closure);
  };
}

function replayMuster(site: Site, details: { message: string; drill: boolean }): Episode['replay'] {
  return async ({ api, advanceClock }) => {
    const id = randomUUID();
    const assemblyPointIds = site.assemblyPoints.map(({ name }) => getDemoId(name));
    const request = {
      ...details,
      teamId: getDemoId(site.teamName),
      kind: 'muster',
      assemblyPointIds,
    } as const;
    await api.sendCommand(site.manager, musterCommands.sendRequest, { id }, request);
    for (const name of [site.manager, ...site.workers]) {
      await advanceClock(70 * SECOND_MS);
      const answer = { answer: 'ok', assemblyPointId: assemblyPointIds[0] } as const;
      await api.sendCommand(name, musterCommands.answerRequest, { id, userId: getDemoId(name) }, answer);
    }
    await api.sendCommand(site.manager, musterCommands.updateRequest, { id }, { action: 'close' });
  };
}

/** Every worker travels to the workplace under a timer, and checks in on arrival. */
async function replayCommute({ api, advanceClock }: EpisodeContext): Promise<void> {
  const trips = SITES.flatMap((site) => site.workers.map((name) => ({ site, name, id: randomUUID() })));
  for (const { site, name, id } of trips) {
    const timer = { task: `Travel to ${site.workplace.name}`, minutes: 60 };
    await api.sendCommand(name, timerCommands.startTimer, { id }, timer);
  }
  await advanceClock(25 * MINUTE_MS);
  for (const { site, name, id } of trips) {
    await advanceClock(MINUTE_MS);
    const event = { geofenceId: getGeofenceId(site), kind: 'enter' } as const;
    await api.sendCommand(name, placeCommands.reportGeofenceEvent, { id: randomUUID() }, event);
    await api.sendCommand(name, timerCommands.updateTimer, { id }, { action: 'check_in' });
  }
}

export const SAFETY_EPISODES: Episode[] = [
  { hoursAgo: 4.5, replay: replayCommute },
  {
    hoursAgo: 55,
    replay: replayMissedTimer('Hassan Abdi', 'Home visits in Lindi village', {
      closedBy: NAIROBI.manager,
      outcome: 'confirmed_by_phone',
      note: 'Reached him on a colleague’s phone. His battery had run out.',
    }),
  },
  {
    hoursAgo: 86,
    replay: replayMuster(GOMA, {
      message: 'Shots fired in the centre. Come to the guest house.',
      drill: false,
    }),
  },
  {
    hoursAgo: 160,
    replay: replaySos('Justin Bahati', GOMA, {
      closedBy: GOMA.responder,
      outcome: 'assisted',
      note: 'Dizzy from gas while checking a pipe. The second vehicle brought him to the clinic.',
    }),
  },
  {
    hoursAgo: 290,
    replay: replayMuster(NAIROBI, {
      message: 'Quarterly fire drill. Go to your assembly point.',
      drill: true,
    }),
  },
  {
    hoursAgo: 410,
    replay: replaySos('Rafiq Uddin', COXS_BAZAR, {
      closedBy: COXS_BAZAR.responder,
      outcome: 'false_alarm',
      note: 'Pressed while showing the app to a new colleague.',
    }),
  },
  {
    hoursAgo: 632,
    replay: replayMuster(CUCUTA, {
      message: 'The shooting has stopped. Meet at the parish hall.',
      drill: false,
    }),
  },
  {
    hoursAgo: 740,
    replay: replaySos('Brian Kiptoo', NAIROBI, {
      closedBy: NAIROBI.responder,
      outcome: 'drill',
      note: 'The first drill after set-up.',
    }),
  },
];

import { systemClock } from '@safety/client/system-clock';
import { MINUTE_MS } from '@safety/core/time';
import { createLogger } from '@safety/server/log';
import { openEngine, startServer } from '@safety/server/server';
import { parseSettings } from '@safety/server/settings';
import { runEntryPoint, StartupError } from '@safety/server/startup-error';
import { ADMIN } from './demo/accounts';
import { DemoApi } from './demo/demo-api';
import { createDemoCalls } from './demo/demo-calls';
import { createDemoControls } from './demo/demo-controls';
import { readDemoState, updateDemoState } from './demo/demo-state';
import { reportSimulatedPositions } from './demo/simulated-phones';
import { removeStandInNotices } from './demo/stand-in-notices';
import { MovableClock } from './movable-clock';
import { startSmsGateway } from './sms-gateway';

const SIMULATED_REPORT_INTERVAL_MS = 5 * MINUTE_MS;

// The server's dev entry. `main.ts` runs it in a process of its own, which restarts on every edit.
await runEntryPoint(async () => {
  const settings = parseSettings(process.env);
  const state = await readDemoState(settings.DATABASE_URL);
  if (!state) throw new StartupError('The database holds no demo data. Start this with `npm run dev`.');

  const clock = new MovableClock(systemClock);
  clock.advance(state.clockOffsetMs);
  const { feature, pushSender, deliverText } = createDemoControls({
    demoId: state.demoId,
    clock,
    saveClockOffset: (clockOffsetMs) => updateDemoState(settings.DATABASE_URL, { ...state, clockOffsetMs }),
    forwardText: async (from, text): Promise<void> => (await smsGateway).receiveText(from, text),
  });
  const log = createLogger(settings.LOG_LEVEL, process.stderr);
  const engine = await openEngine({ settings, log, clock, pushSender });
  const calls = createDemoCalls(engine, systemClock);
  engine.register(feature);
  engine.register(calls.feature);
  const server = await startServer(engine);
  const adminApi = new DemoApi(server).connectAs(ADMIN);
  const smsGateway = adminApi.then((api) => startSmsGateway(api, deliverText));
  // The rest of the demo works without these, as after its admin has been demoted.
  Promise.all([smsGateway, adminApi.then(calls.connect)])
    .then(() => removeStandInNotices(engine))
    .catch((err: unknown) => log.warn({ err }, 'The SMS or voice stand-in did not start'));

  function reportPositionsRepeatedly(): void {
    void reportSimulatedPositions(new DemoApi(server));
    clock.setTimeout(reportPositionsRepeatedly, SIMULATED_REPORT_INTERVAL_MS);
  }
  reportPositionsRepeatedly();
});

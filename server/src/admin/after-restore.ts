import { Command } from 'commander';
import { restrictAllSessions } from '../accounts/restrict-sessions';
import { runWithEngine } from './run-with-engine';

export const afterRestoreCommand = new Command('after-restore')
  .description("Limit every restored session to its owner's own alarms, until they sign in again.")
  .action(() =>
    runWithEngine(async (engine) => {
      console.log(
        `Restricted ${await restrictAllSessions(engine)} sessions. Ask everyone to sign in again, responders first.`,
      );
    }),
  );

import { Command } from 'commander';
import { retireCurrentKey } from '../engine/secrets/open-secrets';
import { runWithEngine } from './run-with-engine';

export const replaceSecretsKeyCommand = new Command('replace-secrets-key')
  .description(
    'Give up a lost secrets key. The next server to start creates a new one, or takes SECRETS_KEY.',
  )
  .action(() =>
    runWithEngine(async ({ database }) => {
      await retireCurrentKey(database);
      console.log(
        'Restart every server process, then back up the new key. Readiness lists what must be entered again.',
      );
    }),
  );

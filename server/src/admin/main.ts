import { Command } from 'commander';
import { ensureMapData } from '../maps/ensure-map-data';
import { runEntryPoint } from '../startup-error';
import { afterRestoreCommand } from './after-restore';
import { allowPasswordsCommand } from './allow-passwords';
import { createOrgCommand } from './create-org';
import { exportCommand } from './export';
import { importCommand } from './import';
import { replaceSecretsKeyCommand } from './replace-secrets-key';
import { resetSecondFactorCommand } from './reset-second-factor';

const program = new Command('npm run admin --')
  .hook('preAction', ensureMapData)
  .addCommand(createOrgCommand)
  .addCommand(allowPasswordsCommand)
  .addCommand(resetSecondFactorCommand)
  .addCommand(importCommand)
  .addCommand(exportCommand)
  .addCommand(replaceSecretsKeyCommand)
  .addCommand(afterRestoreCommand);

await runEntryPoint(() => program.parseAsync());

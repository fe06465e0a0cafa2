import { Command } from 'commander';
import { ensureMapData } from '../maps/ensure-map-data';
import { runEntryPoint } from '../startup-error';
import { afterRestoreCommand } from './after-restore';
import { createOrgCommand } from './create-org';
import { exportCommand } from './export';
import { importCommand } from './import';

const program = new Command('npm run admin --')
  .hook('preAction', ensureMapData)
  .addCommand(createOrgCommand)
  .addCommand(importCommand)
  .addCommand(exportCommand)
  .addCommand(afterRestoreCommand);

await runEntryPoint(() => program.parseAsync());

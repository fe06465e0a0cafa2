import { Command } from 'commander';
import { ensureMapData } from '../maps/ensure-map-data';
import { runEntryPoint } from '../startup-error';
import { createOrgCommand } from './create-org';

const program = new Command('npm run admin --').hook('preAction', ensureMapData).addCommand(createOrgCommand);

await runEntryPoint(() => program.parseAsync());

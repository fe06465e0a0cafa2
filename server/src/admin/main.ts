import { Command } from 'commander';
import { runEntryPoint } from '../startup-error';
import { createOrgCommand } from './create-org';

const program = new Command('npm run admin --').addCommand(createOrgCommand);

await runEntryPoint(() => program.parseAsync());

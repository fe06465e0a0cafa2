import { normalizedEmailSchema } from '@safety/core/accounts/commands';
import { parseInput } from '@safety/core/problem';
import { Command } from 'commander';
import { allowPasswords, createAdminPasswordLink } from '../sso/allow-passwords';
import { requireOrganization, runWithEngine } from './run-with-engine';

export const allowPasswordsCommand = new Command('allow-passwords')
  .description('Stop requiring company sign-in, when its provider lets nobody in.')
  .requiredOption('--org <name>', "the organization's name or id")
  .option('--admin-email <email>', 'also print a link with which this admin sets a password')
  .action(({ org, adminEmail }: { org: string; adminEmail?: string }) =>
    runWithEngine(async (engine) => {
      const { id, name } = await requireOrganization(engine, org);
      const url =
        adminEmail &&
        (await createAdminPasswordLink(engine, id, parseInput(normalizedEmailSchema, adminEmail)));
      await allowPasswords(engine, id);
      console.log(`"${name}" accepts passwords. An admin can require company sign-in again in the console.`);
      if (url) console.log(`Give this link to ${adminEmail} only:\n${url}`);
    }),
  );

import promptForPassword from '@inquirer/password';
import { emailSchema, passwordSchema } from '@safety/core/accounts/commands';
import { nameSchema } from '@safety/core/fields';
import { parseInput } from '@safety/core/problem';
import { Command } from 'commander';
import { text as readText } from 'node:stream/consumers';
import { z } from 'zod';
import { hashNewPassword } from '../accounts/new-password';
import { createOrganization } from '../accounts/organizations';
import { runWithEngine } from './run-with-engine';

const inputSchema = z.object({
  name: nameSchema,
  adminEmail: emailSchema,
  adminName: nameSchema,
  password: passwordSchema,
});

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return promptForPassword({ message: "The admin's password:", mask: true });
  return (await readText(process.stdin)).replace(/\r?\n$/, '');
}

export const createOrgCommand = new Command('create-org')
  .description('Create an organization and its first admin. Asks for the password, or reads standard input.')
  .requiredOption('--name <name>', "the organization's name")
  .requiredOption('--admin-email <email>', "the admin's email address")
  .option('--admin-name <name>', "the admin's display name", 'Administrator')
  .action((options: object) =>
    runWithEngine(async (engine) => {
      const { password, ...input } = parseInput(inputSchema, { ...options, password: await readPassword() });
      const { org, admin } = await createOrganization(engine, {
        ...input,
        adminPasswordHash: await hashNewPassword(password, 'password', [
          input.adminEmail,
          input.adminName,
          input.name,
        ]),
      });
      console.log(`Created "${org.name}". Sign in to /console/ as ${admin.email}.`);
    }),
  );

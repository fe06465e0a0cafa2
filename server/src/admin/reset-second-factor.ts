import { normalizedEmailSchema } from '@safety/core/accounts/commands';
import { parseInput } from '@safety/core/problem';
import { Command } from 'commander';
import { findCredentials } from '../accounts/credentials';
import { OPERATOR_USER_ID } from '../accounts/organizations';
import { resetSecondFactor } from '../accounts/second-factor/reset';
import { StartupError } from '../startup-error';
import { runWithEngine } from './run-with-engine';

export const resetSecondFactorCommand = new Command('reset-second-factor')
  .description("Remove a person's second factor, for when no admin can sign in to do it.")
  .requiredOption('--email <email>', "the person's email address")
  .action((options: { email: string }) =>
    runWithEngine(async (engine) => {
      const email = parseInput(normalizedEmailSchema, options.email);
      const { orgId, userId } = (await findCredentials(engine.database, email)) ?? {};
      if (!orgId || !userId)
        throw new StartupError(`No account has the email address ${email}. Check --email.`);
      await resetSecondFactor(engine, { orgId, userId }, OPERATOR_USER_ID);
      console.log(`${email} can sign in without a code. If their role requires one, they set it up then.`);
    }),
  );

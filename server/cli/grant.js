import { Command } from 'commander';
import { email as emailSchema } from '@civar/domain/schemas/account';
import { validate } from '@civar/domain/schemas/validate';
import {
  findOrCreateAccount,
  updateProfileRow,
} from '../features/accounts/queries.js';
import { CommandError } from '../platform/errors.js';
import { runWithServices } from './services.js';

async function grantAdmin({ db, clock }, input) {
  const { value: email } = validate(emailSchema, input);
  if (!email) {
    throw new CommandError(`"${input}" is not a valid e-mail address.`);
  }
  const account = await findOrCreateAccount(db, { email }, clock.now());
  await updateProfileRow(db, account.id, { is_admin: true }, clock.now());
  console.log(`${email} is an admin and can sign in with a one-time code.`);
}

export const grantCommand = new Command('grant')
  .description('make an account an admin, creating it if necessary')
  .argument('<email>', "the account's e-mail address")
  .action(runWithServices(grantAdmin));

/** `lajur staff`: adds an account, resets a password and lists accounts. */
import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { Option } from 'commander';
import type { Command } from 'commander';
import { z } from 'zod';
import { newStaffSchema, PASSWORD_LENGTH, passwordSchema } from '../lib/auth/staff';
import { addStaff, listStaff, resetStaffPassword } from '../lib/auth/staffStore';
import { runWithDatabase } from './database';

const ACTOR = 'lajur staff';
const PASSWORD_HELP = `
The password (${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters) is prompted for on a terminal,
and otherwise read from standard input.`;

interface AddOptions {
  name?: string;
  administrator?: boolean;
  national?: boolean;
  operator?: string;
}

/** A password is never an argument, because arguments show in the process list and the shell's history. */
async function readPassword(): Promise<string> {
  const isInteractive = process.stdin.isTTY;
  const password = isInteractive
    ? await promptPassword({ message: 'Password:' })
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  if (!passwordSchema.safeParse(password).success || /[\r\n]/.test(password)) {
    throw new Error(
      `The password must be one line of ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`,
    );
  }
  if (isInteractive && password !== (await promptPassword({ message: 'Repeat the password:' }))) {
    throw new Error('The two passwords differ.');
  }
  return password;
}

async function addAccount(email: string, options: AddOptions): Promise<void> {
  if (!options.administrator && !options.national && !options.operator) {
    throw new Error('Choose the access: --administrator, --national or --operator <id>.');
  }
  const { data: profile, error } = newStaffSchema.omit({ password: true }).safeParse({
    email,
    name: options.name ?? email,
    role: options.administrator ? 'administrator' : 'staff',
    operatorId: options.operator ?? null,
  });
  if (error) throw new Error(z.prettifyError(error));

  const outcome = await runWithDatabase(async (pool) =>
    addStaff(pool, ACTOR, { ...profile, password: await readPassword() }),
  );
  if (outcome === 'email_taken') throw new Error(`${profile.email} already has an account.`);
  if (outcome === 'unknown_operator') throw new Error(`No operator has the id "${options.operator}".`);
  console.log(`Added ${profile.email}.`);
}

async function resetAccountPassword(email: string): Promise<void> {
  await runWithDatabase(async (pool) => {
    const staff = (await listStaff(pool)).find((candidate) => candidate.email === email.toLowerCase());
    if (!staff) throw new Error(`${email} has no account.`);
    await resetStaffPassword(pool, ACTOR, staff.id, await readPassword());
    console.log(`Reset the password of ${staff.email} and ended its sessions.`);
  });
}

async function printAccounts(): Promise<void> {
  const accounts = await runWithDatabase(listStaff);
  if (accounts.length === 0) console.error('No accounts. Add one: lajur staff add <email> --administrator');
  for (const { email, role, operatorId, isDisabled, name } of accounts) {
    console.log([email, role, operatorId ?? 'national', isDisabled ? 'disabled' : 'active', name].join('\t'));
  }
}

export function registerStaffCommand(program: Command): void {
  const staff = program.command('staff').description('manage back-office accounts');
  staff
    .command('add <email>')
    .description('add an account, such as the first administrator')
    .option('--name <name>', 'the display name (default: the email)')
    .addOption(
      new Option('--administrator', 'access to everything, including accounts').conflicts([
        'national',
        'operator',
      ]),
    )
    .addOption(
      new Option('--national', "access to every operator's content and complaints").conflicts('operator'),
    )
    .option('--operator <id>', "access to one operator's content and complaints")
    .addHelpText('after', PASSWORD_HELP)
    .action(addAccount);
  staff
    .command('reset-password <email>')
    .description("set a new password and end the account's sessions")
    .addHelpText('after', PASSWORD_HELP)
    .action(resetAccountPassword);
  staff
    .command('list')
    .description('print email, role, operator, status and name, separated by tabs')
    .action(printAccounts);
}

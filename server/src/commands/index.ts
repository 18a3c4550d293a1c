import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { routes } from '@backoffice/core';
import { saveBackup, withBackup } from '../backup/file';
import { restore } from '../backup/restore';
import { readConfig, type Config } from '../config';
import { isLoopback } from '../http/network';
import { serve } from '../serve';
import type { AccountTask } from './operator';
import { withOperator, withStoppedDatabase } from './reach';

const HELP = `Usage: backoffice [command]

  serve                     Serve the API, the app and the menus (the default)
  backup FILE               Write all data and photos to FILE. The server may be running
  restore FILE [--replace]  Load a backup, with the server stopped. --replace erases the present data
  reset-password EMAIL      Print a code with which that person chooses a new password
  remove-account EMAIL      Erase an account now, with the brands that have no other member
    [--with-brands]         Also erase the brands that it would leave without an owner
  help                      Show this

Settings are environment variables, and none is required:

  PORT, HOST                Where to listen (3000, 127.0.0.1)
  DATA_DIR                  The folder of the embedded database (./data)
  DATABASE_URL              A PostgreSQL database to use instead
  PUBLIC_URL                The address that people use, for links
  TLS_CERT, TLS_KEY         PEM files, to serve HTTPS
  TRUST_PROXY               Behind an HTTPS proxy: true, the number of proxies, or their addresses
  SMTP_URL, MAIL_FROM       To mail invitations and reset codes
  JWT_SECRET                Signs tokens, in place of the key made at first start
  RATE_LIMIT_PER_MINUTE     Requests for each person (6000; 0 for no limit)
  ONLY_OWNERS_ADD_BRANDS    true: once a brand exists, only its owners may make another`;

interface Command {
  operand?: 'FILE' | 'EMAIL';
  /** Answers with what to print. */
  run: (config: Config, operand: string, options: { replace?: boolean; 'with-brands'?: boolean }) => Promise<string>;
}

const accountCommand = (task: AccountTask['task']): Command => ({
  operand: 'EMAIL',
  run(config, typed, options) {
    const email = routes.forgotPassword.input.safeParse({ email: typed }).data?.email;
    if (!email) throw new Error(`${typed} is not an email address.`);
    return withOperator(config, (operator) => operator.onAccount({ task, email, withBrands: options['with-brands'] }));
  },
});

const commands: Record<string, Command> = {
  serve: {
    async run(config) {
      const { app, services } = await serve(config);
      if (config.publicUrl) return `Back office is running at ${app.listeningOrigin}, for ${config.publicUrl}`;
      if (config.trustProxy || !isLoopback(config.host))
        console.warn('Set PUBLIC_URL to the address that people use, or links to invitations and menus may not open.');
      return `Back office is running at ${services.publicUrl()}`;
    },
  },
  backup: {
    operand: 'FILE',
    async run(config, file) {
      await withOperator(config, (operator) => saveBackup(file, operator.backup));
      return `Backed up to ${resolve(file)}`;
    },
  },
  restore: {
    operand: 'FILE',
    run: (config, file, { replace = false }) =>
      withBackup(file, async (backup) => {
        await withStoppedDatabase(config, (database) => restore(database, backup, { replace }));
        return `Restored the backup of ${backup.createdAt}`;
      }),
  },
  'reset-password': accountCommand('resetPassword'),
  'remove-account': accountCommand('remove'),
};

export async function runCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      replace: { type: 'boolean' },
      'with-brands': { type: 'boolean' },
    },
  });
  const [name = 'serve', ...operands] = positionals;
  if (values.help || name === 'help') return console.log(HELP);
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new Error(`There is no command "${name}".\n\n${HELP}`);
  if (operands.length !== (command.operand ? 1 : 0))
    throw new Error(`Usage: backoffice ${name} ${command.operand ?? ''}`.trim());
  console.log(await command.run(readConfig(process.env), operands[0] ?? '', values));
}

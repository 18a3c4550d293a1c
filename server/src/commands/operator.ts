import type { Writable } from 'node:stream';
import { writeBackup } from '../backup/write';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { issueResetCode } from '../features/accounts/passwords';
import { removeAccount } from '../features/accounts/removal';
import { loadKeys } from '../security/keys';

export interface AccountTask {
  task: 'resetPassword' | 'remove';
  email: string;
  withBrands?: boolean;
}

/** What a command may do to a database that is in use, whether from this process or through the server's socket. */
export interface Operator {
  backup: (destination: Writable) => Promise<void>;
  /** Answers with what to print. */
  onAccount: (task: AccountTask) => Promise<string>;
}

const accountTasks: Record<AccountTask['task'], (database: Database, task: AccountTask) => Promise<string>> = {
  async resetPassword(database, { email }) {
    const keys = await loadKeys(database, undefined);
    const reset = await issueResetCode({ database, keys, now: () => new Date().toISOString() }, email);
    if (!reset) throw new Error(`No account has the address ${email}.`);
    return `Reset code for ${email}: ${reset.code}\nIt works once, within an hour, under "Forgot password" in the app.`;
  },
  async remove(database, { email, withBrands = false }) {
    const brands = await removeAccount(database, email, withBrands);
    return [`Removed ${email}`, ...brands.map((name) => `Erased the brand ${JSON.stringify(name)}`)].join('\n');
  },
};

export const operatorOn = (database: Database): Operator => ({
  backup: (destination) => writeBackup(database, destination),
  async onAccount(task) {
    await migrate(database);
    return accountTasks[task.task](database, task);
  },
});

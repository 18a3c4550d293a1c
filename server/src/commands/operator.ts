import type { Writable } from 'node:stream';
import { writeBackup } from '../backup/write';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { issueResetCode } from '../features/accounts/passwords';
import { loadKeys } from '../security/keys';

/** What a command may do to a database that is in use, whether from this process or through the server's socket. */
export interface Operator {
  backup: (destination: Writable) => Promise<void>;
  /** Undefined if no account has the address. */
  resetCode: (email: string) => Promise<string | undefined>;
}

export const operatorOn = (database: Database): Operator => ({
  backup: (destination) => writeBackup(database, destination),
  async resetCode(email) {
    await migrate(database);
    const keys = await loadKeys(database, undefined);
    return (await issueResetCode({ database, keys, now: () => new Date().toISOString() }, email))?.code;
  },
});

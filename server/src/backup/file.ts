import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline, type Readable, type Writable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { syncToDisk } from '../db/disk';
import { knownMigrations } from '../db/migration-files';
import { entry, header, VERSION, type Batch, type BackupPreamble } from './format';

export interface Backup extends BackupPreamble {
  /** Throws if the file turns out to be damaged or cut short, so commit nothing before its end. */
  batches: AsyncIterable<Batch>;
}

/** Writes beside `file` and renames, so that a failure leaves an earlier backup as it was and no half file. */
export async function saveBackup(file: string, write: (destination: Writable) => Promise<void>): Promise<void> {
  const partial = `${file}.${randomBytes(4).toString('hex')}.partial`;
  const discard = () => rmSync(partial, { force: true });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      discard();
      process.kill(process.pid, signal);
    });
  }
  try {
    const destination = createWriteStream(partial, { flags: 'wx', mode: 0o600 });
    await once(destination, 'open');
    await write(destination);
    await syncToDisk(partial);
    await rename(partial, file);
    await syncToDisk(dirname(file));
  } catch (error) {
    discard();
    throw new Error(`No backup was written to ${file}: ${(error as Error).message}`);
  }
}

async function* jsonLines(source: Readable): AsyncGenerator<unknown, void> {
  let unfinished = '';
  for await (const chunk of source.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line);
  }
}

async function* batchesOf(lines: AsyncIterable<unknown>, file: string): AsyncGenerator<Batch> {
  const damaged = new Error(`${file} is damaged or cut short. Nothing was changed.`);
  let rowsRead = 0;
  let totalRows: number | undefined;
  try {
    for await (const line of lines) {
      const content = entry.parse(line);
      if ('totalRows' in content) totalRows = content.totalRows;
      else {
        rowsRead += content.rows.length;
        yield content;
      }
    }
  } catch {
    throw damaged;
  }
  if (rowsRead !== totalRows) throw damaged;
}

/** Checks that `file` is a backup which this release can load before `work` touches any database. */
export async function withBackup<Result>(file: string, work: (backup: Backup) => Promise<Result>): Promise<Result> {
  // An error in either stream reaches the reader of the last.
  const source = pipeline(createReadStream(file), createGunzip(), () => undefined);
  try {
    const lines = jsonLines(source);
    const first = await lines.next().catch((error: NodeJS.ErrnoException) => {
      if (error.syscall) throw new Error(`${file} cannot be read: ${error.message}`);
    });
    const found = header.safeParse(first?.value).data;
    if (!found) throw new Error(`${file} is not a back office backup, or is damaged. Nothing was changed.`);
    const known = (await knownMigrations()).map(({ name }) => name);
    if (found.version > VERSION || found.migrations.some((name) => !known.includes(name)))
      throw new Error(`${file} was written by a newer release. Upgrade the server to restore it.`);
    return await work({ ...found, batches: batchesOf(lines, file) });
  } finally {
    source.destroy();
  }
}

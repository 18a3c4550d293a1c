// Making and migrating a database takes seconds, so tools and tests open a cached dump. `npm ci` clears the cache.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openInMemory } from '../src/db/embedded';
import { migrate } from '../src/db/migrate';
import { knownMigrations } from '../src/db/migration-files';

export const databaseCache = fileURLToPath(new URL('../../node_modules/.cache/databases/', import.meta.url));

/** Changes whenever a migration does. */
export const schemaDigest = createHash('sha256')
  .update(JSON.stringify(await knownMigrations()))
  .digest('hex')
  .slice(0, 16);

async function openCached(name: string, make: typeof openInMemory): ReturnType<typeof openInMemory> {
  const file = join(databaseCache, `${name}.tar`);
  if (existsSync(file)) return openInMemory(new Blob([await readFile(file)]));
  const database = await make();
  await database.pool.query('checkpoint');
  await mkdir(databaseCache, { recursive: true });
  // Other processes may be looking for the same file.
  const partial = `${file}.${process.pid}`;
  await writeFile(partial, Buffer.from(await (await database.dump()).arrayBuffer()));
  await rename(partial, file);
  return database;
}

async function forgetEarlierSchemas(): Promise<void> {
  for (const entry of await readdir(databaseCache)) {
    if (/^[\da-f]{16}/.test(entry) && !entry.startsWith(schemaDigest))
      await rm(join(databaseCache, entry), { recursive: true, force: true });
  }
}

/** An in-memory database that has every migration and no data. */
export const openMigratedInMemory = () =>
  openCached(schemaDigest, async () => {
    const database = await openCached('blank', openInMemory);
    await migrate(database);
    await forgetEarlierSchemas();
    return database;
  });

import { format, resolveConfig } from 'prettier';
import { openMigratedInMemory } from '../prepared-database';
import { schemaListing } from './schema-listing';
import { tableTypes } from './table-types';

const typesFile = new URL('../../src/db/tables.ts', import.meta.url);
const listingFile = new URL('../../schema.sql', import.meta.url);

/** The files that are worked out from the migrations, as they should read now. */
export async function generatedFiles(): Promise<{ file: URL; content: string }[]> {
  const { pool, close } = await openMigratedInMemory();
  try {
    const style = { ...(await resolveConfig(typesFile)), parser: 'typescript' };
    return [
      { file: typesFile, content: await format(await tableTypes(pool), style) },
      { file: listingFile, content: await schemaListing(pool) },
    ];
  } finally {
    await close();
  }
}

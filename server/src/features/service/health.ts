import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, routes } from '@backoffice/core';
import type { Database } from '../../db/database';
import { transact } from '../../db/transaction';
import { handlePublic } from '../../http/handlers';

// Monitors wait for less time than a statement may take.
const PATIENCE_MS = 4000;

async function checkDatabase(database: Database) {
  if ((await database.disk?.hasRoom()) === false) throw new Refusal('storage_full');
  return transact(database, 'begin read only', () => Promise.resolve({ status: 'ok' as const }));
}

export const healthHandler = handlePublic(routes.getHealth, async ({ services }) => {
  const health = await Promise.race([checkDatabase(services.database), sleep(PATIENCE_MS, null, { ref: false })]);
  if (!health) throw new Refusal('database_unavailable');
  return health;
});

import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PASSWORD, visitor } from '../support/people';
import { buildRelease, newDatabase } from './processes';
import { photoFrom } from './shop';

const release = await buildRelease();
const folder = join(import.meta.dirname, 'releases');
const versions = readdirSync(folder).flatMap((file) => /^(.+)\.backup$/.exec(file)?.[1] ?? []);

// Once a version is released its two files never change. A failure here needs a migration, not a new fixture.
test.each(versions)('the data of release %s opens, reads the same and trades on', async (version) => {
  const facts = JSON.parse(readFileSync(join(folder, `${version}.json`), 'utf8'));
  const settings = { ...(await newDatabase({ migrated: false })), ...facts.settings };
  const restored = await release.run(settings, 'restore', join(folder, `${version}.backup`));
  expect(restored).toEqual({ status: 0, output: expect.stringContaining('Restored') });

  const server = await release.start(settings);
  const [owner, manager] = [visitor(server), visitor(server)];
  owner.tokens = await owner.call('signIn', { email: facts.owner, password: PASSWORD });
  manager.tokens = await manager.call('signIn', { email: facts.manager, password: PASSWORD });
  for (const { route, input, reply } of facts.readings) expect(await owner.call(route, input)).toMatchObject(reply);
  const photo = await photoFrom(server, facts.photo.path);
  expect(createHash('sha256').update(photo).digest('hex')).toBe(facts.photo.sha256);
  expect((await manager.attempt('listOrders', { storeId: facts.otherStoreId })).status).toBe(403);
  expect((await manager.call('createOrder', facts.sale)).number).toBe(facts.nextNumber);
});

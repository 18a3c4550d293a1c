import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { buildRelease, newDatabase } from '../../../test/operations/processes';
import { PASSWORD, visitor } from '../../../test/support/people';

const release = await buildRelease();
const fixture = join(import.meta.dirname, '../../../test/operations/releases/0.1.0');

test('what 0.1.0 stored is listed with its authors, but for an item’s opening level', async () => {
  const facts = JSON.parse(readFileSync(`${fixture}.json`, 'utf8'));
  const settings = { ...(await newDatabase()), ...facts.settings };
  await release.run(settings, 'restore', `${fixture}.backup`);
  const owner = visitor(await release.start(settings));
  owner.tokens = await owner.call('signIn', { email: facts.owner, password: PASSWORD });
  const [{ brandId }] = (await owner.call('getMe', {})).memberships;
  expect((await owner.call('listActivity', { id: brandId })).items).toMatchObject([
    { kind: 'count_difference', userName: 'Sofia Staff', name: 'Beans', costMinor: null },
    { kind: 'point_adjustment', userName: 'Marco Manager', qty: 5, note: '' },
    { kind: 'refund', userName: 'Marco Manager', orderNumber: 1 },
    { kind: 'float', userName: 'Marco Manager', amountMinor: 5000 },
  ]);
});

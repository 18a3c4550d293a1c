import { expect, test } from 'vitest';
import { join, refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer({ ONLY_OWNERS_ADD_BRANDS: 'true' });
const addBrand = (person) => person.attempt('createBrand', { name: 'Café', currency: 'USD', timezone: 'UTC' });

test('one person makes the first brand, and after that only owners add one', async () => {
  const people = [await signUp(server), await signUp(server)];
  const answers = await Promise.all(people.map(addBrand));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 403]);

  const [founder, other] = answers[0].status === 201 ? people : people.toReversed();
  const { id: brandId } = (await addBrand(founder)).body;
  const store = await founder.call('createStore', { brandId, name: 'Airport' });
  await join(founder, other, brandId, 'manager', [store.id]);
  expect(await addBrand(other)).toMatchObject(refused(403, 'only_owners_add_brands'));
  expect(await addBrand(await join(founder, await signUp(server), brandId, 'owner'))).toMatchObject({ status: 201 });
});

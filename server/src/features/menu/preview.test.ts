import { expect, test } from 'vitest';
import { openMenuCafe } from '../../../test/support/menu';
import { refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

const showsMenu = async (url) => (await (await fetch(server.origin + url)).text()).includes('Latte');

async function previewClosedCafe() {
  const cafe = await openMenuCafe(server);
  for (const { id } of [cafe.storeA, cafe.storeB]) await cafe.owner.call('updateStore', { id, onlineOrdering: false });
  const { previewUrl } = await cafe.manager.call('getMenuPreview', { id: cafe.storeA.id });
  expect(await showsMenu(previewUrl)).toBe(true);
  return { ...cafe, previewUrl };
}

test('a preview opens one closed menu to whoever asked, and to no orders', async () => {
  const { slug, storeA, storeB, previewUrl, place } = await previewClosedCafe();
  for (const url of [
    `/menu/${slug}`,
    `/menu/${slug}?preview=true`,
    previewUrl.replace(slug, storeB.publicSlug),
    previewUrl.replace(storeA.id, storeB.id),
  ])
    expect(await showsMenu(url), url).toBe(false);
  expect(await place()).toMatchObject(refused(409, 'ordering_off'));
});

test.each([
  ['signing out', ({ manager }) => manager.call('signOut', {})],
  [
    'losing the right',
    ({ owner, manager, storeA }) =>
      owner.call('updateMembership', { id: manager.memberId, role: 'staff', storeIds: [storeA.id] }),
  ],
  ['two hours', () => server.moveClock({ minutes: 120 })],
])('a preview ends with %s', async (_, end) => {
  const cafe = await previewClosedCafe();
  await end(cafe);
  expect(await showsMenu(cafe.previewUrl)).toBe(false);
});

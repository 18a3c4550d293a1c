import { Access } from '@backoffice/core';
import { currentMembership, useSession } from '@/services/auth/session';
import { deviceStorage } from '@/storage/device';

test('a session that 0.1.0 stored opens with the same rights and store', async () => {
  const memberships = [{ id: 'm', brandId: 'brand', role: 'manager', storeIds: ['a'] }];
  const state = { me: { user: { id: 'u' }, memberships, invites: [] }, brandId: 'brand', storeId: 'a' };
  await deviceStorage.setItem('session', JSON.stringify({ state, version: 0 }));
  await useSession.persist.rehydrate();

  const access = new Access(currentMembership().grants);
  expect([access.can('orders.refund', 'a'), access.can('orders.refund', 'b'), access.can('brand.edit')]).toEqual([
    true,
    false,
    false,
  ]);
  expect(useSession.getState().storeId).toBe('a');
});

import { settings } from '../tour-steps';

export async function furnish({ owner, storeId }) {
  await owner.call('createCashEntry', { storeId, kind: 'pay_out', amountMinor: 123_456_789, note: 'Window cleaner' });
  await owner.call('closeDrawer', { storeId, countedMinor: 987_654_321 });
}

export const ways = {
  CashDrawer: settings('Cash drawer'),
  CashEntry: settings('Cash drawer', 'Pay-out.*Window cleaner'),
  DrawerCloses: settings('Cash drawer', 'Drawer closes'),
};

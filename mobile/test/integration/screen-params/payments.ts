export async function params({ owner, storeId }) {
  const { id } = await owner.call('createCashEntry', { storeId, kind: 'pay_out', amountMinor: 300 });
  await owner.call('closeDrawer', { storeId, countedMinor: 100 });
  return { CashEntry: { id } };
}

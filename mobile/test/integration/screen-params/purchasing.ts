export async function params({ owner, brandId, storeId, stock }) {
  const supplier = await owner.call('createSupplier', { brandId, name: 'Mill' });
  const lines = [{ stockItemId: stock.id, qtyOrdered: 10, unitCostMinor: 200 }];
  const draft = await owner.call('createPurchaseOrder', { storeId, supplierId: supplier.id, lines });
  const order = await owner.call('sendPurchaseOrder', { id: draft.id });
  return { PurchaseOrder: { id: order.id }, PurchaseReceipt: { order } };
}

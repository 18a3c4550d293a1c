export async function params({ owner, brandId, storeId, stock }) {
  const supplier = await owner.call('createSupplier', { brandId, name: 'Mill' });
  const lines = [{ stockItemId: stock.id, qtyOrdered: 10, unitCostMinor: 200 }];
  const draft = await owner.call('createPurchaseOrder', { storeId, supplierId: supplier.id, lines });
  await owner.call('sendPurchaseOrder', { id: draft.id });
  const order = await owner.call('receivePurchaseOrder', {
    id: draft.id,
    lines: [{ lineId: draft.lines[0].id, qty: 4 }],
  });
  return {
    PurchaseOrder: { id: order.id },
    PurchaseReceipt: { order },
    VoidReceipt: { order, receipt: order.receipts[0] },
  };
}

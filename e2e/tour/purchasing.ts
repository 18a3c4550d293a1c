export const ways = {
  Purchasing: ['Purchasing'],
  PurchaseOrder: ['Purchasing', 'Cooperativa'],
  PurchaseOrderForm: ['Purchasing', 'New purchase order', 'Add low items'],
  PurchaseReceipt: ['Purchasing', 'Cooperativa', 'Receive goods'],
  VoidReceipt: ['Purchasing', 'Cooperativa', 'Void receipt'],
  Suppliers: ['Purchasing', 'Suppliers'],
};

export async function furnish({ owner, brandId, storeId, stock }) {
  const supplier = await owner.call('createSupplier', {
    brandId,
    name: 'Cooperativa de Caficultores del Alto Occidente',
  });
  const lines = [{ stockItemId: stock.id, qtyOrdered: 2500.5, unitCostMinor: 1_234_567 }];
  const { id } = await owner.call('createPurchaseOrder', { storeId, supplierId: supplier.id, lines });
  const sent = await owner.call('sendPurchaseOrder', { id });
  await owner.call('receivePurchaseOrder', { id, lines: [{ lineId: sent.lines[0].id, qty: 1000.25 }] });
}

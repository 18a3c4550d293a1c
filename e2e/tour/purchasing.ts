export const ways = {
  Purchasing: ['Purchasing'],
  PurchaseOrder: ['Purchasing', 'Cooperativa'],
  PurchaseOrderForm: ['Purchasing', 'New purchase order'],
  PurchaseReceipt: ['Purchasing', 'Cooperativa', 'Receive goods'],
  Suppliers: ['Purchasing', 'Suppliers'],
};

export async function furnish({ owner, brandId, storeId, stock }) {
  const supplier = await owner.call('createSupplier', {
    brandId,
    name: 'Cooperativa de Caficultores del Alto Occidente',
  });
  const lines = [{ stockItemId: stock.id, qtyOrdered: 2500.5, unitCostMinor: 1_234_567 }];
  const { id } = await owner.call('createPurchaseOrder', { storeId, supplierId: supplier.id, lines });
  await owner.call('sendPurchaseOrder', { id });
}

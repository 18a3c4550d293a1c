import { z } from 'zod';
import { resource } from '../contract/crud';
import {
  amount,
  clearable,
  email,
  flag,
  id,
  name,
  note,
  nothing,
  phone,
  positiveQuantity,
  searchText,
} from '../contract/fields';
import { limits } from '../contract/limits';
import { brandList, storeList } from '../contract/lists';
import { units } from '../stock/contract';

export const purchaseOrderStatuses = ['draft', 'sent', 'received_partial', 'received', 'closed', 'cancelled'] as const;
export type PurchaseOrderStatus = (typeof purchaseOrderStatuses)[number];

const supplier = z.object({
  id: z.string(),
  brandId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  notes: z.string().nullable(),
});
export type Supplier = z.output<typeof supplier>;
const supplierFields = z.strictObject({
  name,
  phone: clearable(phone),
  email: clearable(email),
  notes: clearable(note),
});

const purchaseLine = z.object({
  id: z.string(),
  stockItemId: z.string(),
  name: z.string(),
  unit: z.enum(units),
  costPer: z.number(),
  qtyOrdered: z.number(),
  qtyReceived: z.number(),
  unitCostMinor: z.number(),
});
export type PurchaseLine = z.output<typeof purchaseLine>;
const purchaseOrder = z.object({
  id: z.string(),
  storeId: z.string(),
  supplierId: z.string(),
  supplierName: z.string(),
  status: z.enum(purchaseOrderStatuses),
  totalMinor: z.number(),
  createdAt: z.string(),
  lines: z.array(purchaseLine),
});
export type PurchaseOrder = z.output<typeof purchaseOrder>;
const purchaseOrderFields = z.strictObject({
  supplierId: id,
  lines: z
    .array(z.strictObject({ stockItemId: id, qtyOrdered: positiveQuantity, unitCostMinor: amount }))
    .min(1)
    .max(limits.orderLines),
});
const receiptLine = z.strictObject({ lineId: id, qty: positiveQuantity, unitCostMinor: amount.optional() });
export type ReceiptLine = z.output<typeof receiptLine>;
const receipt = z.strictObject({ lines: z.array(receiptLine).min(1).max(limits.orderLines) });

const suppliers = resource({
  noun: 'supplier',
  path: '/suppliers',
  record: 'suppliers',
  entity: supplier,
  read: 'suppliers.read',
  write: 'suppliers.edit',
});
const purchaseOrders = resource({
  noun: 'purchase order',
  path: '/purchase-orders',
  record: 'purchase_orders',
  entity: purchaseOrder,
  read: 'purchasing.read',
  write: 'purchasing.manage',
});

export const purchasingRoutes = {
  listSuppliers: suppliers.list(brandList({ q: searchText })),
  getSupplier: suppliers.get,
  createSupplier: suppliers.create(supplierFields.extend({ brandId: id })),
  updateSupplier: suppliers.update(supplierFields.partial()),
  deleteSupplier: suppliers.remove,
  listPurchaseOrders: purchaseOrders.list(
    storeList({
      status: z.enum(purchaseOrderStatuses).optional(),
      /** Whether goods are still awaited: sent, or partly received. */
      open: flag.optional(),
    }),
  ),
  getPurchaseOrder: purchaseOrders.get,
  createPurchaseOrder: purchaseOrders.create(purchaseOrderFields.extend({ storeId: id })),
  updatePurchaseOrder: purchaseOrders.update(purchaseOrderFields.partial()),
  sendPurchaseOrder: purchaseOrders.action('send', 'Mark a draft as sent', nothing),
  receivePurchaseOrder: purchaseOrders.action('receive', 'Receive goods into stock', receipt),
  closePurchaseOrder: purchaseOrders.action('close', 'Close a purchase order after a receipt', nothing),
  cancelPurchaseOrder: purchaseOrders.action('cancel', 'Cancel a purchase order before any receipt', nothing),
};

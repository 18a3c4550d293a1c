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
import { brandList, pageOf, paging, storeList } from '../contract/lists';
import { route } from '../contract/route';
import { voidableFields, voidReason } from '../payments/voids';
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
  archived: z.boolean(),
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
const receivedLine = z.object({ lineId: z.string(), qty: z.number(), unitCostMinor: z.number() });
export type ReceivedLine = z.output<typeof receivedLine>;
const purchaseReceipt = z.object({
  id: z.string(),
  at: z.string(),
  userName: z.string().nullable(),
  lines: z.array(receivedLine),
  totalMinor: z.number(),
  ...voidableFields,
});
export type PurchaseReceipt = z.output<typeof purchaseReceipt>;
const purchaseOrder = z.object({
  id: z.string(),
  number: z.number(),
  storeId: z.string(),
  supplierId: z.string(),
  supplierName: z.string(),
  status: z.enum(purchaseOrderStatuses),
  totalMinor: z.number(),
  createdAt: z.string(),
  lines: z.array(purchaseLine),
  receipts: z.array(purchaseReceipt),
  receivedTotalMinor: z.number(),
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

const receiptVoid = z.strictObject({
  reason: voidReason,
  /** What did arrive, if anything. */
  lines: z.array(receiptLine).max(limits.orderLines).optional(),
});

/** A low item, as the line that would refill it. */
const reorderLine = purchaseLine
  .omit({ id: true, qtyReceived: true })
  .extend({ onHand: z.number(), onOrder: z.number() });
export type ReorderLine = z.output<typeof reorderLine>;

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
  listSuppliers: suppliers.list(brandList({ q: searchText, archived: flag.default(false) })),
  getSupplier: suppliers.get,
  createSupplier: suppliers.create(supplierFields.extend({ brandId: id })),
  updateSupplier: suppliers.update(supplierFields.extend({ archived: z.boolean() }).partial()),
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
  voidPurchaseReceipt: route({
    summary: 'Void a receipt, and record the one that was meant. Answers with its purchase order',
    method: 'POST',
    path: '/purchase-receipts/:id/void',
    record: 'purchase_receipts',
    access: 'purchasing.manage',
    input: receiptVoid,
    output: purchaseOrder,
  }),
  listReorderLines: route({
    summary: 'List a store’s items that would still be low once all that is on order arrives',
    method: 'GET',
    path: '/reorder-lines',
    access: 'purchasing.manage',
    input: z.strictObject({ storeId: id, ...paging }),
    output: pageOf(reorderLine),
  }),
};

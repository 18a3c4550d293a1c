import { z } from 'zod';
import { protectedField } from '../access/protected-fields';
import { resource } from '../contract/crud';
import {
  amount,
  flag,
  id,
  instant,
  name,
  note,
  positiveQuantity,
  quantity,
  searchText,
  signedQuantity,
} from '../contract/fields';
import { limits } from '../contract/limits';
import { brandList, pageOf, paging, storeList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';

export const units = ['pcs', 'g', 'kg', 'ml', 'l'] as const;
export type Unit = (typeof units)[number];
export const movementReasons = ['sale', 'purchase', 'count', 'waste', 'correction', 'refund', 'transfer'] as const;
export type MovementReason = (typeof movementReasons)[number];

const item = z.object({ id: z.string(), name: z.string(), unit: z.enum(units), costPer: z.number() });
export type Item = z.output<typeof item>;

const stockItem = z.object({
  id: z.string(),
  storeId: z.string(),
  itemId: z.string(),
  name: z.string(),
  unit: z.enum(units),
  onHand: z.number(),
  reorderLevel: z.number(),
  low: z.boolean(),
  archived: z.boolean(),
  avgUnitCostMinor: protectedField('costs.read', z.number()),
  costPer: protectedField('costs.read', z.number()),
});
export type StockItem = z.output<typeof stockItem>;
const stockItemFields = z.strictObject({
  name,
  unit: z.enum(units),
  reorderLevel: quantity,
  avgUnitCostMinor: amount.optional(),
  costPer: z.literal([1, 1000]).optional(),
});

const stockFilters = { q: searchText, low: flag.optional(), archived: flag.default(false) };

/** An item over the caller's open stores. */
const stockTotal = item.omit({ costPer: true }).extend({
  onHand: z.number(),
  storeCount: z.number(),
  lowCount: z.number(),
  negativeCount: z.number(),
});
export type StockTotal = z.output<typeof stockTotal>;

const movement = z.object({
  id: z.string(),
  stockItemId: z.string(),
  delta: z.number(),
  reason: z.enum(movementReasons),
  refId: z.string().nullable(),
  note: z.string(),
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  at: z.string(),
});
export type StockMovement = z.output<typeof movement>;
const adjustment = z.discriminatedUnion('reason', [
  z.strictObject({ reason: z.literal('count'), counted: quantity, note: note.optional() }),
  z.strictObject({ reason: z.literal('waste'), delta: signedQuantity.negative(), note: note.optional() }),
  z.strictObject({
    reason: z.literal('correction'),
    delta: signedQuantity.refine((delta) => delta !== 0, problem({ en: 'Cannot be zero', es: 'No puede ser cero' })),
    note: note.optional(),
  }),
]);

export const MOST_COUNTS_AT_ONCE = 5000;

const countLine = z.strictObject({
  stockItemId: id,
  counted: quantity,
  /** When the shelf was looked at, by the server's clock, if not now. */
  countedAt: instant.optional(),
});
export type CountLine = z.output<typeof countLine>;
const countSheet = z.strictObject({
  storeId: id,
  lines: z
    .array(countLine)
    .min(1)
    .max(MOST_COUNTS_AT_ONCE)
    .refine(
      (lines) => new Set(lines.map(({ stockItemId }) => stockItemId)).size === lines.length,
      problem({ en: 'Name each item once', es: 'Indica cada artículo una sola vez' }),
    ),
  note: note.optional(),
  dryRun: z.boolean().optional(),
});
const comparedCount = z.object({
  stockItemId: z.string(),
  name: z.string(),
  unit: z.enum(units),
  counted: z.number(),
  countedAt: z.string(),
  /** What the ledger held when the shelf was looked at. */
  onRecord: z.number(),
  difference: z.number(),
  /** The level has a later count, which stands. */
  superseded: z.boolean(),
});
export type ComparedCount = z.output<typeof comparedCount>;

const transferLine = z.strictObject({ itemId: id, qty: positiveQuantity });
const transfer = z
  .strictObject({
    fromStoreId: id,
    toStoreId: id,
    lines: z.array(transferLine).min(1).max(limits.orderLines),
    note: note.optional(),
  })
  .refine(
    ({ fromStoreId, toStoreId }) => fromStoreId !== toStoreId,
    problem({ en: 'Choose another store', es: 'Elige otra tienda' }, 'toStoreId'),
  );

export const adjustmentRights = { count: 'stock.count', waste: 'stock.waste', correction: 'stock.edit' } as const;

const stockItems = resource({
  noun: 'stock item',
  path: '/stock-items',
  record: 'stock_items',
  entity: stockItem,
  read: 'stock.read',
  write: 'stock.edit',
});
const movements = { path: '/stock-items/:id/movements', record: 'stock_items', access: 'stock.read' } as const;

export const stockRoutes = {
  listItems: route({
    summary: 'List the brand’s items, for recipes',
    method: 'GET',
    path: '/items',
    access: 'catalog.edit',
    input: brandList({
      q: searchText,
      /** Only the item that a stock item of this name would join. */
      name: name.optional(),
      /** Only the items that this product, its recipe or its add-ons use. */
      productId: id.optional(),
    }),
    output: pageOf(item),
  }),
  listStockItems: stockItems.list(storeList({ ...stockFilters, itemId: id.optional() })),
  listStockTotals: route({
    summary: 'List each item with its total over the caller’s open stores',
    method: 'GET',
    path: '/stock-totals',
    access: 'stock.read',
    input: brandList(stockFilters),
    output: pageOf(stockTotal),
  }),
  getStockItem: stockItems.get,
  createStockItem: stockItems.create(stockItemFields.extend({ storeId: id, onHand: signedQuantity.optional() })),
  updateStockItem: stockItems.update(stockItemFields.extend({ archived: z.boolean() }).partial()),
  listMovements: route({
    summary: 'List a stock item’s movements, newest first',
    method: 'GET',
    ...movements,
    input: z.strictObject(paging),
    output: pageOf(movement),
  }),
  createMovement: route({
    summary: 'Count stock, or record waste or a correction. Each needs its own right',
    method: 'POST',
    ...movements,
    input: adjustment,
    furtherRights: ({ reason }: z.output<typeof adjustment>) => [adjustmentRights[reason]],
    output: movement,
    creates: true,
  }),
  getCountClock: route({
    summary: 'Read the server’s time, by which to date the rows of a count',
    method: 'GET',
    path: '/stock-counts/clock',
    access: 'stock.count',
    input: z.strictObject({ storeId: id }),
    output: z.object({ now: z.string() }),
  }),
  countStock: route({
    summary: 'Count many of a store’s items, or with dryRun only see the differences',
    method: 'POST',
    path: '/stock-counts',
    access: 'stock.count',
    input: countSheet,
    output: z.object({ lines: z.array(comparedCount) }),
  }),
  transferStock: route({
    summary: 'Move stock to another store, with its cost. It needs the right in both stores',
    method: 'POST',
    path: '/stock-transfers',
    access: 'stock.edit',
    scopedBy: { field: 'fromStoreId', record: 'stores' },
    input: transfer,
    output: z.object({
      /** The `refId` of its movements. */
      refId: z.string(),
      fromStoreId: z.string(),
      toStoreId: z.string(),
      at: z.string(),
      lines: z.array(z.object({ itemId: z.string(), qty: z.number() })),
    }),
    creates: true,
  }),
};

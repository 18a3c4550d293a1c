import { z } from 'zod';
import { protectedField } from '../access/protected-fields';
import { resource } from '../contract/crud';
import { amount, flag, id, name, note, quantity, searchText, signedQuantity } from '../contract/fields';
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
  listStockItems: stockItems.list(storeList({ q: searchText, low: flag.optional() })),
  getStockItem: stockItems.get,
  createStockItem: stockItems.create(stockItemFields.extend({ storeId: id, onHand: signedQuantity.optional() })),
  updateStockItem: stockItems.update(stockItemFields.partial()),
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
};

import { z } from 'zod';
import type { Permission } from '../access/permissions';
import { flag, id, text } from '../contract/fields';
import { route } from '../contract/route';

export const importLimits = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 50 * 1024 * 1024,
  rows: 50_000,
  columns: 2000,
  remarksListed: 200,
  changesListed: 1000,
  firstRowsListed: 5,
} as const;

const remark = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  /** The file's own heading. Null where the whole row is meant. */
  column: z.string().nullable(),
  code: z.string(),
  cause: z.string(),
});
export type ImportRemark = z.output<typeof remark>;

const importedField = z.enum([
  'name',
  'category',
  'priceMinor',
  'taxRatePct',
  'sku',
  'barcode',
  'onlineVisible',
  'active',
  'stockItem',
  'unit',
  'onHand',
  'reorderLevel',
  'avgUnitCostMinor',
  'phone',
  'email',
  'notes',
  'points',
  'marketingConsent',
]);
export type ImportedField = z.output<typeof importedField>;
const value = z.union([z.string(), z.number(), z.boolean()]);
export type ImportedValue = z.output<typeof value>;

const importResult = z.object({
  /** False after a dry run, and where problems stopped the import. */
  saved: z.boolean(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** The rows that have a problem. */
  skipped: z.number(),
  problems: z.array(remark),
  problemCount: z.number(),
  notes: z.array(remark),
  noteCount: z.number(),
  /** The stores that the file names, and the one that was read. */
  fileStores: z.array(z.string()),
  fileStore: z.string().nullable(),
  /** Only a dry run has one. */
  preview: z
    .object({
      digest: z.string(),
      unusedColumns: z.array(z.string()),
      firstRows: z.array(
        z.object({ row: z.number(), name: z.string(), fields: z.array(z.object({ field: importedField, is: value })) }),
      ),
      changes: z.array(
        z.object({ row: z.number(), name: z.string(), field: importedField, before: value.nullable(), after: value }),
      ),
      changeCount: z.number(),
    })
    .optional(),
});
export type ImportResult = z.output<typeof importResult>;

const importOptions = z.strictObject({
  dryRun: flag.default(false),
  skipProblems: flag.default(false),
  pricesIncludeTax: flag.default(false),
  /** Which of the file's stores to read, where it has several and none has this store's name. */
  fileStore: text(200).optional(),
  /** A dry run's `preview.digest`. The import is refused if it would now do anything else. */
  expectedDigest: text(64).optional(),
});
export type ImportOptions = z.output<typeof importOptions>;

const importOf = <Kind extends string, Right extends Permission, Scope extends z.ZodRawShape>(
  kind: Kind,
  access: Right,
  scope: Scope,
) =>
  route({
    summary: `Import ${kind} from a CSV or xlsx file`,
    method: 'POST',
    path: `/imports/${kind}`,
    access,
    upload: { mostBytes: importLimits.fileBytes, tooLarge: 'file_too_large' },
    input: importOptions.extend(scope),
    output: importResult,
  });

export const importsRoutes = {
  importProducts: importOf('products', 'catalog.edit', { storeId: id }),
  // Each row needs the right that its own change needs, which is to count or to edit.
  importStock: importOf('stock', 'stock.read', { storeId: id }),
  importCustomers: importOf('customers', 'customers.add', { brandId: id }),
};

import { z } from 'zod';

// A backup is gzipped lines of JSON: a header, batches of rows, and an end. Values are in PostgreSQL's text form,
// which is exact and the same in every version.

export const FORMAT = 'backoffice-backup';
export const VERSION = 1;

export const header = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
});
export type BackupPreamble = z.output<typeof header>;

const batch = z
  .object({
    table: z.string(),
    columns: z.array(z.string()),
    rows: z.array(z.array(z.string().nullable())),
  })
  .refine(({ columns, rows }) => rows.every((row) => row.length === columns.length));
export type Batch = z.output<typeof batch>;

export const entry = z.union([batch, z.object({ totalRows: z.int() })]);
export type Entry = z.output<typeof entry>;

import type { z } from 'zod';
import type { Permission } from '../access/permissions';

/** The tables whose rows a path can name. The guard takes the brand and store from that row. */
export type RecordKind =
  | 'brands'
  | 'stores'
  | 'memberships'
  | 'roles'
  | 'assignments'
  | 'tills'
  | 'categories'
  | 'products'
  | 'items'
  | 'stock_items'
  | 'suppliers'
  | 'purchase_orders'
  | 'purchase_lines'
  | 'purchase_receipts'
  | 'payment_methods'
  | 'payments'
  | 'cash_entries'
  | 'orders'
  | 'order_lines'
  | 'shifts'
  | 'customers';

export interface Route {
  summary: string;
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  access: 'public' | 'signedIn' | 'till' | Permission;
  /** The rights that this input needs besides `access`, in the same store. */
  furtherRights?: (input: never) => (Permission | false)[];
  /** What `:id` names. Without it, a route with a permission takes its scope from `storeId` or `brandId`. */
  record?: RecordKind;
  /** The field that gives the scope instead, and what it names. */
  scopedBy?: { field: string; record: RecordKind };
  /** The query of a GET or an upload, and otherwise the JSON body. */
  input: z.ZodType<object>;
  /** The JSON reply. A route with neither this nor `serves` answers 204. */
  output?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  serves?: string;
  creates?: true;
  /** Takes one multipart part named `file`. A larger one is refused with the error code `tooLarge`. */
  upload?: { mostBytes: number; tooLarge: `${string}_too_large` };
  /** Changes who may do what, so it waits for the brand's other writes and they wait for it. */
  changesAccess?: true;
  /** Stays open to an account that awaits deletion. */
  openDuringDeletion?: true;
  /** A write that a shut store still takes. */
  openWhenShut?: true;
}

export const route = <const Definition extends Route>(definition: Definition): Definition => definition;

type PathValues<Path> = Path extends `${string}:id${string}`
  ? { id: string }
  : Path extends `${string}:slug${string}`
    ? { slug: string }
    : unknown;
type Named<Fields> = Fields extends Record<string, never> ? object : Fields;
type Precondition<R> = R extends { record: RecordKind; method: 'POST' | 'PATCH' | 'DELETE' }
  ? { expected?: object }
  : unknown;

/** What a caller passes: the path's value beside the fields. */
export type RouteArguments<R extends Route> = PathValues<R['path']> & Named<z.input<R['input']>> & Precondition<R>;
/** The same after validation, as a handler gets it. */
export type RouteInput<R extends Route> = PathValues<R['path']> & Named<z.output<R['input']>>;
export type RouteOutput<R extends Route> = R extends { output: z.ZodType } ? z.output<R['output']> : void;

export const takesQuery = (definition: Route): boolean =>
  definition.method === 'GET' || definition.upload !== undefined;

/** Whether `reader` answers with the record that `write` changes. Such a write takes `expected`. */
export const readsRecordOf = (reader: Route, write: Route): boolean =>
  write.method !== 'GET' &&
  reader.method === 'GET' &&
  reader.path.endsWith('/:id') &&
  reader.record !== undefined &&
  reader.record === write.record;

export const successStatus = (definition: Route): number =>
  definition.creates ? 201 : definition.output || definition.serves ? 200 : 204;

/** Splits a caller's arguments into the address and the JSON body. */
export function requestOf(definition: Route, values: object): { url: string; body?: object } {
  const fields = new Map<string, unknown>(Object.entries(values));
  const path = definition.path.replace(/:(\w+)/g, (_, key: string) => {
    const value = encodeURIComponent(String(fields.get(key)));
    fields.delete(key);
    return value;
  });
  if (!takesQuery(definition)) return { url: path, body: Object.fromEntries(fields) };
  const query = [...fields]
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`);
  return { url: query.length > 0 ? `${path}?${query.join('&')}` : path };
}

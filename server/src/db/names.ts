import { PostgresQueryCompiler } from 'kysely';
import type pg from 'pg';

// TypeScript names columns in camelCase and SQL in snake_case. Kysely's plugin for this copies every query and row.

function remembering(convert: (name: string) => string): (name: string) => string {
  const known = new Map<string, string>();
  return (name) => {
    const converted = known.get(name) ?? convert(name);
    if (!known.has(name)) known.set(name, converted);
    return converted;
  };
}

export const snakeCaseIdentifier = remembering((name) =>
  name.replace(/[A-Z]/g, '_$&').toLowerCase().replaceAll('"', '""'),
);
const camelCase = remembering((name) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()));

export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return snakeCaseIdentifier(name);
  }
}

/** Renames the keys inside a JSON column too. */
function withCamelKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return value;
  if (Array.isArray(value)) return value.map(withCamelKeys);
  const renamed: Record<string, unknown> = {};
  for (const key in value) renamed[camelCase(key)] = withCamelKeys((value as Record<string, unknown>)[key]);
  return renamed;
}

export function camelCaseRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): object[] {
  const names = fields.map(({ name }) => camelCase(name));
  // Copies of one blank row share a shape, which V8 reads faster.
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = withCamelKeys(values[index])));
    return row;
  });
}

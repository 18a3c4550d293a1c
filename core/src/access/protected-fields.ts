import { z } from 'zod';
import type { Permission } from './permissions';

type Schema = z.core.$ZodType;

const rightOfField = new WeakMap<Schema, Permission>();
// Wrapping or copying a marked field makes a new schema around the same value, by which the lost mark is noticed.
const protectedValues = new WeakSet<Schema>();

/** Marks a reply field that is absent without the right. It must be the last thing done to the field. */
export function protectedField<Field extends z.ZodType>(permission: Permission, field: Field): z.ZodOptional<Field> {
  const value = field.clone();
  const optional = value.optional();
  protectedValues.add(value);
  rightOfField.set(optional, permission);
  return optional;
}

export interface ProtectedField {
  /** The keys that lead to it. Lists are passed through. */
  path: string[];
  permission: Permission;
}

function hidesMark(part: unknown, seen = new Set<unknown>()): boolean {
  if (typeof part !== 'object' || part === null || seen.has(part)) return false;
  seen.add(part);
  if (part instanceof z.ZodLazy) return hidesMark(part.unwrap(), seen);
  if (part instanceof z.core.$ZodType) return protectedValues.has(part) || hidesMark(part._zod.def, seen);
  return Object.values(part).some((inner) => hidesMark(inner, seen));
}

function marksInside(schema: Schema, path: string[]): ProtectedField[] {
  if (schema instanceof z.ZodObject)
    return Object.entries<Schema>(schema.shape).flatMap(([key, field]) => {
      const permission = rightOfField.get(field);
      return permission && field instanceof z.ZodOptional
        ? [{ path: [...path, key], permission }, ...marksInside(field.unwrap(), [...path, key])]
        : protectedFieldsOf(field, [...path, key]);
    });
  if (schema instanceof z.ZodArray || schema instanceof z.ZodNullable || schema instanceof z.ZodOptional)
    return protectedFieldsOf(schema.unwrap(), path);
  if (hidesMark(schema instanceof z.ZodLazy ? schema.unwrap() : schema._zod.def)) throw lostMark(path);
  return [];
}

const lostMark = (path: string[]) =>
  new Error(`The protected field at "${path.join('.')}" is wrapped, or inside a union or record, and would leak`);

/** A reply's protected fields. Throws if a mark is where it would not be obeyed. */
export function protectedFieldsOf(schema: Schema, path: string[] = []): ProtectedField[] {
  if (protectedValues.has(schema)) throw lostMark(path);
  return marksInside(schema, path);
}

/** Empties one protected field wherever it is not shown. `isShown` gets the store of the nearest row that names one. */
export function hideField(
  reply: unknown,
  path: string[],
  isShown: (storeId: string | undefined) => boolean,
  outerStoreId?: string,
): void {
  if (typeof reply !== 'object' || reply === null) return;
  if (Array.isArray(reply)) return reply.forEach((row) => hideField(row, path, isShown, outerStoreId));
  const row = reply as Record<string, unknown>;
  const storeId = typeof row.storeId === 'string' ? row.storeId : outerStoreId;
  const [key = '', ...deeper] = path;
  if (deeper.length > 0) hideField(row[key], deeper, isShown, storeId);
  else if (!isShown(storeId)) row[key] = undefined;
}

import { z } from 'zod';
import { can, type Permission, type Role } from './permissions';

const protectedBy = new WeakMap<z.core.$ZodType, Permission>();

/** Marks a reply field that is absent for roles without the permission. */
export function protectedField<Field extends z.ZodType>(permission: Permission, field: Field): z.ZodOptional<Field> {
  const optional = field.optional();
  protectedBy.set(optional, permission);
  return optional;
}

/** The reply schema of one role. Parsing with it drops every field that the role may not see. */
export function visibleTo(role: Role, schema: z.core.$ZodType): z.ZodType {
  if (schema instanceof z.ZodArray) return z.array(visibleTo(role, schema.element));
  if (schema instanceof z.ZodNullable) return visibleTo(role, schema.unwrap()).nullable();
  if (schema instanceof z.ZodOptional) return visibleTo(role, schema.unwrap()).optional();
  if (!(schema instanceof z.ZodObject)) return schema as z.ZodType;
  const fields = Object.entries<z.ZodType>(schema.shape).filter(([, field]) => {
    const permission = protectedBy.get(field);
    return permission === undefined || can(role, permission);
  });
  return z.object(Object.fromEntries(fields.map(([key, field]) => [key, visibleTo(role, field)])));
}

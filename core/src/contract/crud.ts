import type { z } from 'zod';
import type { Permission } from '../access/permissions';
import { nothing } from './fields';
import { pageOf } from './lists';
import { route, type RecordKind } from './route';

/** The usual routes of one kind of record. An area takes the ones it has. */
export function resource<const Path extends string, Entity extends z.ZodType>(about: {
  noun: string;
  path: Path;
  record: RecordKind;
  entity: Entity;
  read: Permission;
  write: Permission;
}) {
  const { noun, path, record, entity: output, read, write } = about;
  const one = { path: `${path}/:id` as const, record };
  return {
    list: <Input extends z.ZodType<object>>(input: Input) =>
      route({ summary: `List each ${noun}`, method: 'GET', path, access: read, input, output: pageOf(output) }),
    get: route({ summary: `Read one ${noun}`, method: 'GET', ...one, access: read, input: nothing, output }),
    create: <Input extends z.ZodType<object>>(input: Input) =>
      route({ summary: `Add one ${noun}`, method: 'POST', path, access: write, input, output, creates: true }),
    update: <Input extends z.ZodType<object>>(input: Input) =>
      route({ summary: `Edit one ${noun}`, method: 'PATCH', ...one, access: write, input, output }),
    remove: route({ summary: `Delete one ${noun}`, method: 'DELETE', ...one, access: write, input: nothing }),
    action: <const Verb extends string, Input extends z.ZodType<object>>(verb: Verb, summary: string, input: Input) =>
      route({ summary, method: 'POST', path: `${path}/:id/${verb}` as const, record, access: write, input, output }),
  };
}

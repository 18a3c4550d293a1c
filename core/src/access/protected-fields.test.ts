import { expect, test } from 'vitest';
import { z } from 'zod';
import { hideField, protectedField, protectedFieldsOf } from '..';

const cost = () => protectedField('costs.read', z.number());
const row = () => z.object({ cost: cost() });

test('marks are found through objects, lists and optional or nullable rows', () => {
  const schema = z.object({
    rows: z.array(row()),
    latest: row().nullable(),
    copy: row().extend({ id: z.string() }).optional(),
  });
  expect(protectedFieldsOf(schema).map(({ path }) => path.join('.'))).toEqual([
    'rows.cost',
    'latest.cost',
    'copy.cost',
  ]);
});

test.each([
  ['nullable', cost().nullable()],
  ['described', cost().describe('What it cost')],
  ['with a default', cost().default(0)],
  ['a list’s element', z.array(cost())],
  ['in a union', z.union([z.string(), row()])],
  ['in a record', z.record(z.string(), row())],
  ['in a tuple', z.tuple([row()])],
  ['in an intersection', row().and(z.object({}))],
  ['transformed', row().transform((value) => value)],
  ['lazy', z.lazy(row)],
  ['made required', row().required()],
])('a mark that is %s is refused', (_, field) => {
  expect(() => protectedFieldsOf(z.object({ field }))).toThrow('would leak');
});

test('a field is hidden by the store of its own row', () => {
  const reply = {
    rows: [
      { storeId: 'a', cost: 1 },
      { storeId: 'b', cost: 2 },
    ],
  };
  hideField(reply, ['rows', 'cost'], (storeId) => storeId === 'b');
  expect(reply.rows.map(({ cost }) => cost)).toEqual([undefined, 2]);
});

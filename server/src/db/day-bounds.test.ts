import { addDays } from '@backoffice/core';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { openTestDatabase } from '../../test/support/databases';
import { dayEnd, dayStart, withinDays } from './day-bounds';
import { asSystem } from './system';
import { transact } from './transaction';

const database = await openTestDatabase();
afterAll(database.close);
const rowsOf = async (query) => (await asSystem(database, (db) => query.execute(db))).rows;

await database.pool.query(`
  create table moments as select gen_random_uuid() as brand_id, at
  from generate_series(timestamptz '2023-12-25Z', '2029-01-05Z', '1 hour') as at;
  create index moments_by_time on moments (at);
  analyze moments;
  call app.protect_by_brand('moments')`);

test.each([
  ['America/Vancouver', '2024-03-10', '2024-03-10T08:00', '2024-03-11T07:00'],
  ['America/Vancouver', '2024-11-03', '2024-11-03T07:00', '2024-11-04T08:00'],
  // Havana skips midnight in spring, and has it twice in autumn.
  ['America/Havana', '2024-03-10', '2024-03-10T05:00', '2024-03-11T04:00'],
  ['America/Havana', '2024-11-03', '2024-11-03T04:00', '2024-11-04T05:00'],
  ['Africa/Casablanca', '2024-03-10', '2024-03-09T23:00', '2024-03-11T00:00'],
  ['Asia/Kathmandu', '2024-02-29', '2024-02-28T18:15', '2024-02-29T18:15'],
])('in %s, %s runs from %s to %s UTC', async (zone, day, start, end) => {
  expect(await rowsOf(sql`select ${dayStart(day, zone)} as start, ${dayEnd(day, zone)} as end`)).toEqual([
    { start: `${start}:00.000Z`, end: `${end}:00.000Z` },
  ]);
});

test.each(['America/Vancouver', 'America/Havana', 'Africa/Casablanca', 'America/Santiago', 'America/Nuuk'])(
  'around every change of the clocks in %s, a day holds the moments that reports date to it',
  async (zone) => {
    const dated = await rowsOf(sql`
      select (at at time zone ${zone})::date as day, min(at), max(at), count(*) from moments group by 1 order by 1`);
    const changes = dated.slice(2, -2).filter(({ count }) => count !== 24);
    const days = ['2027-01-07', ...changes.flatMap(({ day }) => [addDays(day, -1), day, addDays(day, 1)])];
    expect(changes.length).toBeGreaterThan(2);
    for (const { day, ...moments } of dated.filter(({ day }) => days.includes(day))) {
      const onDay = withinDays('at', { from: day, to: day }, zone);
      expect(await rowsOf(sql`select min(at), max(at), count(*) from moments where ${onDay}`), day).toEqual([moments]);
    }
  },
);

test('both bounds use an index under a row policy', async () => {
  const onDay = withinDays('at', { from: '2026-05-01', to: '2026-05-01' }, 'America/Havana');
  const { rows } = await transact(database, 'begin; set local role backoffice_request', ({ db }) =>
    sql`explain select * from moments where ${onDay}`.execute(db),
  );
  expect(rows.flatMap(Object.values).join('\n')).toMatch(/Index Cond: \(\(at >= .* AND \(at < /);
});

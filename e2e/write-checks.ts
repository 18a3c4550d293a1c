import { expect } from '@playwright/test';

export const IS_NEW = 'The record is new, so nobody else has it yet';

/** A colleague's edit of the record that `arrange` gave under this name. */
export const edits =
  (route, record, fields) =>
  ({ owner, [record]: { id } }) =>
    owner.call(route, { id, ...fields });

/** Asserts that record's fields. */
export const reads =
  (route, record, fields) =>
  async ({ owner, [record]: { id } }) =>
    expect(await owner.call(route, { id })).toMatchObject(fields);

export const isGone =
  (route, record) =>
  async ({ owner, [record]: { id } }) =>
    expect((await owner.attempt(route, { id })).status).toBe(404);

/** Asserts that a list of the brand has exactly one row of this name. */
export const listsOnce =
  (route, name) =>
  async ({ owner, brandId }) =>
    expect((await owner.call(route, { brandId })).items.filter((row) => row.name === name)).toHaveLength(1);

/** A colleague gives the record another name than the one being typed. */
export const renames = (route, record) => ({
  does: edits(route, record, { name: 'Theirs' }),
  shows: 'Someone else changed this to “Theirs”',
});

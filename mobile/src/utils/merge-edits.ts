import { deepEqual } from 'fast-equals';

type Fields = Record<string, unknown>;

/** A value that both people changed, by its dotted path in the merged form. Undefined where they removed its row. */
export interface Conflict {
  path: string;
  theirs: unknown;
}

/** Its message is their whole change in words, where no single field can show it. */
export class EditConflict extends Error {
  constructor(
    readonly conflicts: Conflict[],
    inWords?: string,
  ) {
    super(inWords);
  }
}

// As JSON, since a form holds undefined where a record has nothing.
const plain = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));
export const isSameValue = (a: unknown, b: unknown): boolean => deepEqual(plain(a), plain(b));

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isRows = (value: unknown): value is Fields[] => Array.isArray(value) && value.every(isFields);

const identityOf = (row: Fields) => row.id ?? row.stockItemId ?? row.itemId;
const byIdentity = (rows: Fields[]) => new Map(rows.map((row) => [identityOf(row), row]));
const isKeyed = (value: unknown): value is Fields[] => isRows(value) && byIdentity(value).size === value.length;

const changedKeys = (before: Fields, after: Fields) =>
  Object.keys(after).filter((key) => !isSameValue(before[key], after[key]));

/** Rows are matched by what they are, never by where they stand. A row that one edited and the other removed stays. */
function mergeRows(base: Fields[], mine: Fields[], theirs: Fields[], path: string, conflicts: Conflict[]): unknown[] {
  const [baseRows, myRows, theirRows] = [byIdentity(base), byIdentity(mine), byIdentity(theirs)];
  const merged: unknown[] = [];
  const keepContested = (row: Fields, before: Fields, theirRow?: Fields) => {
    for (const key of changedKeys(before, row))
      conflicts.push({ path: `${path}.${merged.length}.${key}`, theirs: theirRow?.[key] });
    // A removed row's id is gone with it, so saving adds the row anew.
    const { id, ...asNew } = row;
    merged.push(theirRow ?? asNew);
  };
  for (const row of mine) {
    const [before, theirRow] = [baseRows.get(identityOf(row)), theirRows.get(identityOf(row))];
    if (theirRow) merged.push(merge(before ?? {}, row, theirRow, `${path}.${merged.length}`, conflicts));
    else if (!before) merged.push(row);
    else if (!isSameValue(before, row)) keepContested(row, before);
  }
  for (const row of theirs.filter((theirRow) => !myRows.has(identityOf(theirRow)))) {
    const before = baseRows.get(identityOf(row));
    if (!before) merged.push(row);
    else if (!isSameValue(before, row)) keepContested(row, before, row);
  }
  return merged;
}

function merge(base: unknown, mine: unknown, theirs: unknown, path: string, conflicts: Conflict[]): unknown {
  if (isSameValue(theirs, base) || isSameValue(theirs, mine)) return mine;
  if (isSameValue(mine, base)) return theirs;
  if (isKeyed(base) && isRows(mine) && isKeyed(theirs)) return mergeRows(base, mine, theirs, path, conflicts);
  if (isFields(base) && isFields(mine) && isFields(theirs))
    return Object.fromEntries(
      Object.keys(theirs).map((key) => [key, merge(base[key], mine[key], theirs[key], `${path}.${key}`, conflicts)]),
    );
  conflicts.push({ path, theirs });
  return mine;
}

/**
 * Joins what was typed with a colleague's change, both made from `base`. Where the two clash, what was typed stays.
 * The fields in each list of `together` count as one.
 */
export function mergeEdits(base: Fields, mine: Fields, theirs: Fields, together: string[][] = []) {
  const conflicts: Conflict[] = [];
  const merged = { ...mine };
  for (const key of Object.keys(theirs)) {
    const group = together.find((keys) => keys.includes(key));
    const differ = (a: Fields, b: Fields) => group?.some((part) => !isSameValue(a[part], b[part]));
    if (!group) merged[key] = merge(base[key], mine[key], theirs[key], key, conflicts);
    else if (!differ(mine, base)) merged[key] = theirs[key];
    else if (differ(theirs, base) && !isSameValue(mine[key], theirs[key]))
      conflicts.push({ path: key, theirs: theirs[key] });
  }
  return { merged, conflicts };
}

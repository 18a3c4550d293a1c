import type { Entry } from './reading/sheet';

/** Finds, among those added to it, the ones that are the same as a row. */
export interface Index<Keyed, Held extends Keyed> {
  add: (record: Held) => void;
  find: (row: Keyed) => Held[];
}

export const indexBy =
  <Keyed>(keyOf: (keyed: Keyed) => string | null | undefined) =>
  <Held extends Keyed = Keyed>(): Index<Keyed, Held> => {
    const groups = new Map<string | null | undefined, Held[]>();
    return {
      add(record) {
        const key = keyOf(record);
        if (key && !groups.get(key)?.push(record)) groups.set(key, [record]);
      },
      find: (row) => groups.get(keyOf(row)) ?? [],
    };
  };

/** One way of matching, such as by SKU. */
export interface Way<Keyed, Field> {
  field: Field;
  index: <Held extends Keyed>() => Index<Keyed, Held>;
  /** The rows that may match this way, and the records that they may match. */
  rows?: (row: Keyed) => unknown;
  records?: (record: Keyed) => unknown;
  /** Two rows that are alike only in this way are two records. */
  allowsTwins?: true;
}

export const byId = { field: 'id', index: indexBy(({ id }: { id?: string }) => id) } as const;

const always = () => true;

/**
 * The stored record of each row that has one. The ways are tried in turn, each among the rows and records still
 * unmatched, so that a file matches the second time just what it made the first time.
 */
export function matchRows<Keyed, Field extends string, Row extends Keyed & Entry<Field>, Stored extends Keyed>(
  rows: Row[],
  stored: Stored[],
  ways: Way<Keyed, Field>[],
): Map<Row, Stored> {
  const matches = new Map<Row, Stored>();
  const takenBy = new Map<Stored, Row>();
  let open = rows;

  for (const { field, index, rows: admitsRow = always, records: admitsRecord = always, allowsTwins } of ways) {
    const [records, earlierRows] = [index<Stored>(), index<Row>()];
    for (const record of stored) if (!takenBy.has(record) && admitsRecord(record)) records.add(record);
    open = open.filter((row) => {
      if (!admitsRow(row)) return true;
      const [record, rival] = records.find(row);
      const earlier = earlierRows.find(row)[0] ?? (record && takenBy.get(record));
      if (earlier) return row.remarks.problem(field, 'repeated', { row: earlier.remarks.row });
      if (rival) return row.remarks.problem(field, 'several_matches');
      if (!allowsTwins) earlierRows.add(row);
      if (!record) return true;
      matches.set(row, record);
      takenBy.set(record, row);
      return false;
    });
  }
  return matches;
}

/** The values that are there, once each, as keys to look up. */
export const keysIn = (values: (string | null | undefined)[], keyOf = (value: string) => value): string[] => [
  ...new Set(values.flatMap((value) => (value ? keyOf(value) : []))),
];

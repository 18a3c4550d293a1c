import { Refusal } from '@backoffice/core';
import type { Line } from './grid';
import { headingKey } from './headings';

export interface Column {
  index: number;
  /** As the file writes it. */
  heading: string;
}

/** The columns of each field. A row's value is the first that is not empty. */
export type Columns<Field extends string> = Partial<Record<Field, Column[]>>;

export type Headings<Field extends string> = Record<Field, string[]>;

const LONGEST_HEADING = 200;

export const columnsIn = ({ cells }: Line): Column[] =>
  cells
    .map((cell, index) => ({ index, heading: tidy(String(cell).slice(0, LONGEST_HEADING)) }))
    .filter(({ heading }) => heading);

/** For matching a heading that holds a store's name or a rate. */
export const plainHeading = ({ heading }: Column): string => heading.normalize('NFKC').replace(/[\s_]+/g, ' ');

/** Without the characters that cannot be stored. */
export const tidy = (text: string): string => text.replace(/[\0\ud800-\udfff]/gu, '').trim();

/** The known columns, best first. "Price (€)" is a price, unless the file also has a plain "Price". */
export function recognise<Field extends string>(line: Line, headings: Headings<Field>) {
  const fields = Object.keys(headings) as Field[];
  return columnsIn(line)
    .flatMap((column) => {
      const bare = plainHeading(column).replace(/\([^(]*\)\W*$|\[[^[]*\]\W*$|\s[A-Z]{3}$/, '');
      const readings = [column.heading, bare].map(headingKey).flatMap((key, looseness) => {
        const field = fields.find((candidate) => headings[candidate].includes(key));
        return field ? { ...column, field, rank: headings[field].indexOf(key) * 2 + looseness } : [];
      });
      return readings.slice(0, 1);
    })
    .sort((one, other) => one.rank - other.rank);
}

export function columnsOf<Field extends string>(line: Line, headings: Headings<Field>): Columns<Field> {
  const chosen: Partial<Record<Field, [Column & { rank: number }]>> = {};
  for (const column of recognise(line, headings)) {
    const [best] = (chosen[column.field] ??= [column]);
    if (best !== column && best.rank === column.rank) {
      const details = { first: best.heading, second: column.heading };
      throw new Refusal('file_heading_repeated', { field: 'file', details });
    }
  }
  return chosen;
}

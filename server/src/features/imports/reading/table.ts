import { fold, importLimits, Refusal } from '@backoffice/core';
import { recognise, type Headings } from './columns';
import { bestOf, OPENING_LINES, sheetTooLarge, type HeadingCounter, type Line } from './grid';

export interface Table {
  header: Line;
  lines: Line[];
  /** A last line that adds up the others. */
  totalLine?: Line;
  otherSheets: string[];
}

export interface Layout<Field extends string> {
  headings: Headings<Field>;
  /** Whether a line with these headings can be the header. */
  suffices: (fields: Field[]) => boolean;
  /** Headings to suggest to someone whose file has none. */
  example: string;
}

const isZip = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

// The readers are loaded on demand, which keeps their tables out of the memory of a server that imports nothing.
async function readLines(bytes: Buffer, countHeadings: HeadingCounter) {
  if (isZip(bytes)) return (await import('./workbook')).readWorkbook(bytes, countHeadings);
  return { lines: await (await import('./csv')).readCsv(bytes, countHeadings), otherSheets: [] };
}

/** A line of dashes or the like, drawn across the table. */
const isRuled = ({ cells }: Line) => cells.every((cell) => /^([-_=*`~]{3,})?$/.test(String(cell).trim()));

/** "Total", and nothing else but figures. */
function isTotal({ cells }: Line): boolean {
  const [label = '', ...otherWords] = cells.map((cell) => fold(String(cell))).filter((text) => /\p{L}/u.test(text));
  return otherWords.length === 0 && /^((grand |sub)?total(s|es)?( general)?|suma?):?$/.test(label);
}

/** Finds the row of headings, under any title, and the rows below it. */
export async function readTable<Field extends string>(bytes: Buffer, layout: Layout<Field>): Promise<Table> {
  const countHeadings = (line: Line) => {
    const fields = [...new Set(recognise(line, layout.headings).map(({ field }) => field))];
    return layout.suffices(fields) ? fields.length : 0;
  };
  const { lines: all, otherSheets } = await readLines(bytes, countHeadings);
  const header = bestOf(all.slice(0, OPENING_LINES), countHeadings);
  if (header && countHeadings(header) === 0)
    throw new Refusal('file_headings_missing', { field: 'file', details: { headings: layout.example } });
  const lines = header ? all.slice(all.indexOf(header) + 1).filter((line) => !isRuled(line)) : [];
  const last = lines.at(-1);
  if (!header || !last) throw new Refusal('file_has_no_rows', { field: 'file' });
  // A cell takes at least a byte, unless rows stop short of their headings.
  if (lines.length > importLimits.rows || lines.length * header.cells.length > importLimits.fileBytes)
    throw sheetTooLarge();
  return { header, lines, otherSheets, totalLine: lines.length > 1 && isTotal(last) ? lines.pop() : undefined };
}

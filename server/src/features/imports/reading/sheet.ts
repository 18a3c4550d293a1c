import { limits, type DecimalMark, type Language } from '@backoffice/core';
import { inBatches } from '../batches';
import { Remarks } from '../remarks';
import { columnsIn, tidy, type Column, type Columns } from './columns';
import type { Line } from './grid';
import { Row } from './row';
import type { Table } from './table';

/** Who reads the file. */
export interface Reader {
  language: Language;
  currency: string;
}

/** A row as understood. */
export interface Entry<Field extends string = string> {
  remarks: Remarks<Field>;
}

export interface ReadFile<Understood> {
  entries: Understood[];
  /** About the file as a whole. With a problem here, no row is read. */
  remarks: Pick<Remarks, 'problems' | 'notes'>;
  unusedColumns: string[];
  fileStores: string[];
  fileStore: string | null;
}

// A mark before anything but three digits, after a lone zero or four digits, or after the other mark.
const SURE_MARK = /\d([.,])(?:\d{1,2}|\d{4,})(?![\d.,])|(?:^\D*0|\d{4}|\.\d{3}(?=,)|,\d{3}(?=\.))([.,])\d/;

/** A table whose columns are known. */
export class Sheet<Field extends string> implements Reader {
  readonly language: Language;
  readonly currency: string;
  readonly width: number;
  readonly remarks: Remarks<Field>;
  /** Decides what "1,500" means. */
  decimalMark: DecimalMark | undefined;

  constructor(
    private readonly table: Table,
    readonly columns: Columns<Field>,
    { language, currency }: Reader,
  ) {
    this.language = language;
    this.currency = currency;
    this.width = table.header.cells.length;
    this.remarks = new Remarks(table.header.number, this);
  }

  headingOf(field: Field): string | null {
    return this.columns[field]?.[0]?.heading ?? null;
  }

  /** Takes the decimal mark from the numbers that read only one way, if they all agree. */
  learnDecimalMark(numberFields: Field[], unlessShown?: DecimalMark): void {
    const marks = new Set<string | undefined>();
    for (const { index } of numberFields.flatMap((field) => this.columns[field] ?? []))
      for (const { cells } of this.table.lines) {
        const cell = cells[index];
        const found = typeof cell === 'string' && SURE_MARK.exec(cell.slice(0, limits.nameLength));
        if (found) marks.add(found[1] ?? found[2]);
      }
    this.decimalMark = marks.size > 1 ? undefined : (([...marks][0] as DecimalMark | undefined) ?? unlessShown);
  }

  /** `understand` answers undefined for a line that is no record. */
  async read<Understood>(
    understand: (row: Row<Field>) => Understood | undefined,
    { lines = this.table.lines, alsoUsed = [] }: { lines?: Line[]; alsoUsed?: Column[] } = {},
  ): Promise<ReadFile<Understood>> {
    const { header, totalLine, otherSheets } = this.table;
    const entries = await inBatches(lines, (batch) => batch.flatMap((line) => understand(new Row(line, this)) ?? []));
    if (otherSheets.length > 0)
      this.remarks.note(null, 'other_sheets', { sheets: tidy(otherSheets.join(', ').slice(0, limits.noteLength)) });
    if (totalLine) new Remarks(totalLine.number, this, [], this.remarks.notes).note(null, 'total_row');
    const used = new Set(
      [Object.values<Column[] | undefined>(this.columns), alsoUsed].flat(2).map((column) => column?.index),
    );
    const unusedColumns = columnsIn(header).flatMap(({ index, heading }) => (used.has(index) ? [] : heading));
    const { problems, notes } = this.remarks;
    return { entries, remarks: { problems, notes }, unusedColumns, fileStores: [], fileStore: null };
  }
}

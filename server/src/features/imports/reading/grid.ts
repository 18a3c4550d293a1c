import { importLimits, Refusal } from '@backoffice/core';

/** Only a workbook has numbers. An empty cell is empty text. */
export type Cell = string | number;

/** A row that is not empty, with its number as a spreadsheet shows it. */
export interface Line {
  number: number;
  cells: Cell[];
}

/** How many of a line's cells are known headings. */
export type HeadingCounter = (line: Line) => number;

/** The headings are among this many first lines. */
export const OPENING_LINES = 30;

export function bestOf<Candidate>(candidates: Candidate[], scoreOf: (candidate: Candidate) => number) {
  const scores = candidates.map(scoreOf);
  return candidates[scores.indexOf(Math.max(...scores))];
}

export const mostHeadingsIn = (lines: Line[], countHeadings: HeadingCounter): number =>
  Math.max(0, ...lines.slice(0, OPENING_LINES).map(countHeadings));

export const sheetTooLarge = () => new Refusal('sheet_too_large', { field: 'file' });

export function checkSize(lines: number, columns: number): void {
  if (lines > importLimits.rows + OPENING_LINES || columns > importLimits.columns) throw sheetTooLarge();
}

import { Readable } from 'node:stream';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { importLimits, Refusal } from '@backoffice/core';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import {
  bestOf,
  checkSize,
  mostHeadingsIn,
  OPENING_LINES,
  sheetTooLarge,
  type HeadingCounter,
  type Line,
} from './grid';

const ENCODINGS = { includeEncodings: ['utf-8', 'utf-16', 'windows-1252'], maxBytes: importLimits.fileBytes };
const DELIMITERS = [',', ';', '\t', '|'];
// Excel's own limit. It may save that many empty rows.
const MOST_ROWS_WITH_EMPTY = 2 ** 20;
const PART_BYTES = 32 * 1024;
const OPENING_BYTES = 4 * PART_BYTES;

async function* partsOf(text: Buffer) {
  for (let start = 0; start < text.length; start += PART_BYTES) {
    yield text.subarray(start, start + PART_BYTES);
    await letRequestsIn();
  }
}

async function linesOf(text: Buffer, delimiter: string, most = Infinity) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
  });
  const lines: Line[] = [];
  let number = 0;
  let isWhole = true;
  parser.on('skip', () => (isWhole = false));
  for await (const cells of Readable.from(partsOf(text)).pipe(parser) as AsyncIterable<string[]>) {
    if (++number > MOST_ROWS_WITH_EMPTY) throw sheetTooLarge();
    if (cells.some((cell) => cell.trim())) lines.push({ number, cells });
    checkSize(lines.length, cells.length);
    if (lines.length === most) break;
  }
  return { delimiter, lines, brokenRow: isWhole ? undefined : number + 1 };
}

/** Splits on the delimiter that brings out the most headings, since a title or decimal commas mislead a count. */
export async function readCsv(bytes: Buffer, countHeadings: HeadingCounter): Promise<Line[]> {
  const { encoding } = chardet.detect(bytes, ENCODINGS);
  if (!encoding) throw new Refusal('file_unreadable', { field: 'file' });
  const text = Buffer.from(iconv.decode(bytes, encoding));

  const opening = text.subarray(0, OPENING_BYTES);
  const tries = await Promise.all(DELIMITERS.map((delimiter) => linesOf(opening, delimiter, OPENING_LINES)));
  const best = bestOf(tries, ({ lines }) => mostHeadingsIn(lines, countHeadings));
  const { lines, brokenRow } = await linesOf(text, best?.delimiter ?? ',');
  if (brokenRow) throw new Refusal('file_quote_unclosed', { field: 'file', details: { row: brokenRow } });
  return lines;
}

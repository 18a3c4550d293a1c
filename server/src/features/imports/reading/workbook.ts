import { once } from 'node:events';
import { createRequire } from 'node:module';
import { finished } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { Worker } from 'node:worker_threads';
import { importLimits, Refusal } from '@backoffice/core';
import yauzl from 'yauzl';
import { bestOf, checkSize, mostHeadingsIn, type HeadingCounter, type Line } from './grid';

const HEAP_MB = 512;

// A percentage and a code padded with zeros are read as Excel shows them: 0.21 is "21%", and 42 may be "00042".
const READ_SHEETS = `
  const { parentPort, workerData: { library, bytes, mostText } } = require('node:worker_threads');
  const exact = (number) => Number(number.toPrecision(15));
  // A workbook keeps a text once, however many cells hold it.
  let textLength = 0;
  function cellOf(value, format = '') {
    if ((textLength += value?.length ?? 0) > mostText) throw Object.assign(new Error(), { code: 'TOO_MUCH_TEXT' });
    if (value instanceof Date) return value.toISOString().slice(0, 10);
    if (typeof value !== 'number') return String(value ?? '');
    if (/0 ?%|0\\\\ %/.test(format)) return exact(value * 100) + '%';
    return /^00+$/.test(format) ? String(value).padStart(format.length, '0') : exact(value);
  }
  const linesOf = ({ rows, cells }) => rows.flatMap((values, row) =>
    values.some((value) => String(value ?? '').trim())
      ? { number: row + 1, cells: values.map((value, column) => cellOf(value, cells?.get(row + ',' + column)?.style?.numFmt)) }
      : []);
  import(library)
    .then(({ readXlsx }) => readXlsx(bytes, { readStyles: true, sheets: (sheet) => !sheet.hidden && !sheet.veryHidden }))
    .then(({ sheets }) => parentPort.postMessage(sheets.map((sheet) => ({ name: sheet.name, lines: linesOf(sheet) }))));`;

/** Unpacks without keeping anything, which fails if a part is larger than the archive says. */
async function checkUnpackedSize(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of archive.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > importLimits.unpackedBytes) throw new Refusal('workbook_too_large', { field: 'file' });
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

/** In a thread, so that requests go on meanwhile and the memory has a ceiling. */
async function readSheets(bytes: Buffer) {
  await checkUnpackedSize(bytes);
  const library = pathToFileURL(createRequire(import.meta.url).resolve('hucre/xlsx')).href;
  const reader = new Worker(READ_SHEETS, {
    eval: true,
    execArgv: [],
    workerData: { library, bytes, mostText: importLimits.unpackedBytes },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  const [sheets] = (await once(reader, 'message')) as [{ name: string; lines: Line[] }[]];
  return sheets.filter(({ lines }) => lines.length > 0);
}

function refuse(error: NodeJS.ErrnoException): never {
  if (error instanceof Refusal) throw error;
  const isTooLarge = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'TOO_MUCH_TEXT';
  throw new Refusal(isTooLarge ? 'workbook_too_large' : 'file_unreadable', {
    field: 'file',
  });
}

/** The visible sheet with the most headings, and the names of the others. */
export async function readWorkbook(bytes: Buffer, countHeadings: HeadingCounter) {
  const sheets = await readSheets(bytes).catch(refuse);
  const chosen = bestOf(sheets, ({ lines }) => mostHeadingsIn(lines, countHeadings));
  const lines = chosen?.lines ?? [];
  checkSize(lines.length, lines[0]?.cells.length ?? 0);
  return { lines, otherSheets: sheets.filter((sheet) => sheet !== chosen).map(({ name }) => name) };
}

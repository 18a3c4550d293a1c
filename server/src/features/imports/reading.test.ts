import { writeXlsx } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { createShop, fileOf, placesOf } from '../../../test/support/files';
import { refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const shop = await createShop(await signUp(server), { currency: 'EUR' });

const dryRun = (content) => shop.importProducts(content, { dryRun: true });
const attempt = (content) => shop.owner.attempt('importProducts', { storeId: shop.storeId, file: fileOf(content) });
const workbook = (rows, sheet = {}) => writeXlsx({ sheets: [{ name: 'Menu', rows, ...sheet }] });

async function understood(content) {
  const { problems, preview } = await dryRun(content);
  expect(problems).toEqual([]);
  return preview.firstRows.map(({ name, fields }) => ({
    name,
    ...Object.fromEntries(fields.map(({ field, is }) => [field, is])),
  }));
}

const spanish =
  'Lista de precios, 2026;;\r\n;;\r\nPRECIO (€);Artículo;IVA\r\n3,50 €;Café;10%\r\n;;\r\n1.250 €;Ñ, “fino”;5,5\r\n';
const clean = 'Name,Price,Tax\nCafé,3.50,10\n"Ñ, “fino”",1250,5.5\n';

test.each([
  ['a clean file', clean],
  ['a byte-order mark', `\ufeff${clean}`],
  ['Spanish, with a title, empty rows and decimal commas', spanish],
  ['the same from Excel on Windows', iconv.encode(spanish, 'windows-1252')],
  ['Excel’s Unicode text', iconv.encode(spanish.replaceAll(';', '\t'), 'utf-16')],
  [
    'mixed line ends, spaces and decomposed accents',
    'name , price, tax\rCafe\u0301, €3.5, 10.0\r\n"Ñ, “fino”", "1,250", 5.5e0',
  ],
  [
    'a separator line and a total',
    'sep=;\nItem;Price EUR;VAT\nCafé;3.50;10\nÑ, “fino”;1 250;5.5\n---;---\nTotal;1253.50;',
  ],
  ['a workbook', workbook([['Menu'], [], ['Name', 'Price', 'Tax'], ['Café', 3.5, 10], ['Ñ, “fino”', '1.250,00', 5.5]])],
  [
    'a workbook with percentages',
    workbook(
      [
        ['Name', 'Price', 'Tax'],
        ['Café', 3.5000000000000004, 0.1],
        ['Ñ, “fino”', 1250, 0.055],
      ],
      {
        columns: [{}, {}, { numFmt: '0%' }],
      },
    ),
  ],
])('reads %s', async (_, content) => {
  expect(await understood(await content)).toMatchObject([
    { name: 'Café', priceMinor: 350, taxRatePct: 10 },
    { name: 'Ñ, “fino”', priceMinor: 125_000, taxRatePct: 5.5 },
  ]);
});

test('finds a Windows file’s only accent at its very end', async () => {
  const rows = Array.from({ length: 300 }, (_, index) => `Tea ${index},oops,${'x'.repeat(1000)}`);
  const { preview } = await dryRun(iconv.encode(['Name,Price,Blurb', ...rows, 'Thé,2,'].join('\n'), 'windows-1252'));
  expect(preview.firstRows).toMatchObject([{ name: 'Thé' }]);
  expect(preview.unusedColumns).toEqual(['Blurb']);
});

test('names the row, column and cause of what is ambiguous or wrong', async () => {
  const { problems } = await dryRun([
    'Name,Price,Tax,Online',
    'Cake,1.500',
    '',
    'Tea,3,50,10,yes',
    '"Two\nlines",n/a',
    'Pie,2,0.21,perhaps',
    'Jam,-1',
    'Bun,',
    '#REF!,1',
    `${'x'.repeat(81)},1`,
  ]);
  expect(placesOf(problems)).toEqual([
    '2 Price invalid',
    '4 null too_many_cells',
    '4 Online not_yes_or_no',
    '5 Price invalid',
    '6 Tax tax_ambiguous',
    '6 Online not_yes_or_no',
    '7 Price invalid',
    '8 Price price_missing',
    '9 Name spreadsheet_error',
    '10 Name invalid',
  ]);
  expect(problems[0].cause).toMatch(/could be 1500, or 1.500/);
});

test('reads the workbook’s sheet that has the headings, with codes as they are shown', async () => {
  const columns = [{}, {}, { numFmt: '0000000000000' }];
  const file = await writeXlsx({
    sheets: [
      { name: 'Cover', rows: [['Our prices']] },
      {
        name: 'Menu',
        columns,
        rows: [
          ['Name', 'Price', 'EAN'],
          ['Tea', 10 / 3, 12345678905],
        ],
      },
    ],
  });
  expect(await understood(file)).toMatchObject([{ priceMinor: 333, barcode: '0012345678905' }]);
  expect(placesOf((await dryRun(file)).notes)).toEqual(['1 null other_sheets', '2 Price number_rounded']);
});

test.each([
  [400, 'file_has_no_rows', ''],
  [400, 'file_has_no_rows', 'Name,Price\n'],
  [400, 'file_headings_missing', 'Tea,3\nCake,4'],
  [400, 'file_heading_repeated', 'Name,Price (small),Price (large)\nTea,3,4'],
  [400, 'file_quote_unclosed', 'Name,Price\n"Tea,3\nCake,4'],
  [400, 'file_unreadable', Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex')],
  [400, 'file_unreadable', workbook([['Name', 'Price']]).then((bytes) => bytes.slice(0, 900))],
  [413, 'file_too_large', 'x'.repeat(10 * 1024 * 1024 + 1)],
  [413, 'sheet_too_large', `Name,Price\n${'Tea,1\n'.repeat(50_001)}`],
  [413, 'sheet_too_large', `Name,Price\n${','.repeat(5_000_000)}`],
  [413, 'workbook_too_large', workbook(Array.from({ length: 1700 }, (_, row) => [String(row).padEnd(32_000, 'x')]))],
  [413, 'workbook_too_large', workbook(Array(1700).fill(['x'.repeat(32_000)]))],
  [413, 'sheet_too_large', `Name,Price${',Blurb'.repeat(1500)}\n${'Tea,1\n'.repeat(10_000)}`],
])('answers %i %s', async (status, code, content) => {
  expect(await attempt(await content)).toMatchObject(refused(status, code, 'file'));
});

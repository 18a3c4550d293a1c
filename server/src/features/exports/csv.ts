import { decimalsOf, writeTypedNumber, type Language } from '@backoffice/core';
import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';
import { guardText } from './guarded-text';
import type { ExportColumn } from './source';

const YES = { en: 'Yes', es: 'Sí' };

export function csvWriter(format: { decimalComma: boolean; currency: string; language: Language }) {
  const { decimalComma, currency, language } = format;
  const mark = { written: decimalComma ? ',' : '.' } as const;
  const delimiter = decimalComma ? ';' : ',';
  const decimals = decimalsOf(currency);
  const writers: Record<ExportColumn<unknown>['type'], (value: unknown) => string> = {
    plain: String,
    text: (text) => guardText(String(text)),
    money: (minor) => writeTypedNumber(Big(`${Number(minor)}e-${decimals}`), mark, decimals),
    number: (number) => writeTypedNumber(Big(Number(number)), mark),
    flag: (isOn) => (isOn ? YES[language] : 'No'),
  };
  // Text with the other custom's separator is quoted too, so that no spreadsheet starts a cell inside it.
  const options = { delimiter, record_delimiter: '\r\n', quoted_match: [/[\r\n\t;]|,(?!\d+$)/] };
  return {
    /** Excel reads a file as UTF-8 only if it starts with a byte-order mark. */
    header: (headings: string[]) => stringify([headings], { ...options, bom: true }),
    rows: (cells: string[][]) => stringify(cells, options),
    cell: (type: keyof typeof writers, value: unknown) => (value === null ? '' : writers[type](value)),
  };
}

import {
  decimalsOf,
  field as fields,
  fillWording,
  fold,
  limits,
  problemsIn,
  readTypedMoney,
  readTypedNumber,
  readTypedPercentage,
  writeTypedNumber,
  type TypedNumber,
} from '@backoffice/core';
import Big from 'big.js';
import type { z } from 'zod';
import { FORMULA_ERROR, unguardText } from '../../exports/guarded-text';
import { Remarks } from '../remarks';
import { tidy, type Column } from './columns';
import type { Cell, Line } from './grid';
import type { Sheet } from './sheet';

// Long enough to be refused by any field.
const LONGEST_CELL = 2 * limits.noteLength;
const YES = /^(y|yes|s|si|true|verdadero|1|x|✓|visible|active|activo|published|publicado|subscribed|suscrito)$/;
const NO =
  /^(n|no|false|falso|0|-|hidden|oculto|unavailable|private|inactive|inactivo|draft|borrador|archived|archivado|unsubscribed|unknown)$/;
const EXPONENT = /^[+-]?\d{1,20}([.,]\d{1,20})?e[+-]?\d{1,2}$/i;
const ROUNDED_CODE = /^\d([.,]\d+)?e\+\d+$/i;

export function yesOrNo(text: string): boolean | undefined {
  const word = fold(text).replace(/\.0?$/, '');
  return YES.test(word) ? true : NO.test(word) ? false : undefined;
}

/** Reads one line's cells. Each reader answers undefined for an absent or empty cell, and for one with a problem. */
export class Row<Field extends string> {
  readonly remarks: Remarks<Field>;

  constructor(
    private readonly line: Line,
    readonly sheet: Sheet<Field>,
  ) {
    this.remarks = new Remarks(line.number, sheet);
    if (line.cells.slice(sheet.width).some((cell) => tidy(String(cell)))) this.remarks.problem(null, 'too_many_cells');
  }

  private columnsOf(source: Field | Column): Column[] {
    return typeof source === 'string' ? (this.sheet.columns[source] ?? []) : [source];
  }

  /** Fills these cells from an earlier row, where they are empty. */
  inherit(earlier: Row<Field>, sources: (Field | Column)[]): void {
    for (const column of sources.flatMap((source) => this.columnsOf(source)))
      if (this.cell(column) === '') this.line.cells[column.index] = earlier.cell(column);
  }

  private cell(source: Field | Column): Cell {
    for (const { index } of this.columnsOf(source)) {
      const cell = this.line.cells[index] ?? '';
      const value = typeof cell === 'number' ? cell : tidy(cell.slice(0, LONGEST_CELL));
      if (value !== '') return value;
    }
    return '';
  }

  /** The cell as it stands, or empty text. */
  raw(source: Field | Column): string {
    return unguardText(String(this.cell(source)));
  }

  /** Applies the rule that the same value meets when it is typed into a form. */
  check<Value>(field: Field, rule: z.ZodType<Value>, value: unknown): Value | undefined {
    const { data, success } = rule.safeParse(value);
    if (success) return data;
    const reason = rule.safeParse(value, { error: problemsIn(this.sheet.language) }).error?.issues[0]?.message ?? '';
    return this.remarks.problem(field, 'invalid', { reason });
  }

  text(field: Field, rule: z.ZodType<string> = fields.name): string | undefined {
    const text = this.raw(field);
    if (FORMULA_ERROR.test(String(this.cell(field)))) return this.remarks.problem(field, 'spreadsheet_error');
    return text ? this.check(field, rule, text) : undefined;
  }

  /** A SKU, barcode or phone number, which a spreadsheet may have rounded and a scanner may have framed. */
  code(field: Field, rule: z.ZodType<string> = fields.name): string | undefined {
    const cell = this.cell(field);
    if (typeof cell === 'number' ? cell >= 1e15 : ROUNDED_CODE.test(cell))
      return this.remarks.note(field, 'code_rounded');
    const text = this.raw(field);
    if (!/\p{Cc}/u.test(text)) return this.text(field, rule);
    const printed = text.replace(/\p{Cc}/gu, '').trim();
    return printed ? this.check(field, rule, printed) : undefined;
  }

  /** An id of ours. Another system's is no problem, and matches nothing. */
  id(field: Field): string | undefined {
    const text = this.raw(field);
    return text.length === 36 ? fields.id.safeParse(text).data : undefined;
  }

  flag(source: Field | Column): boolean | undefined {
    const text = this.raw(source);
    return text ? (yesOrNo(text) ?? this.remarks.problem(source, 'not_yes_or_no')) : undefined;
  }

  /** The cell as someone would type it. A formula's result may have more decimals than its sheet shows. */
  private typed(field: Field, decimals: number): string {
    const cell = this.cell(field);
    if (typeof cell === 'string' && !EXPONENT.test(cell)) return unguardText(cell);
    const exact = Big(Number(String(cell).replace(',', '.')));
    if (!exact.round(decimals).eq(exact)) this.remarks.note(field, 'number_rounded', { decimals });
    return writeTypedNumber(exact.round(decimals), { written: '.' });
  }

  private number(field: Field, rule: z.ZodType<number>, decimals: number, read: (typed: string) => TypedNumber) {
    const typed = this.typed(field, decimals);
    if (!typed) return undefined;
    const reading = read(typed.slice(0, limits.nameLength));
    if ('value' in reading) return this.check(field, rule, reading.value);
    const reason = fillWording(reading.problem, this.sheet.language, reading.values);
    return this.remarks.problem(field, 'invalid', { reason });
  }

  money(field: Field): number | undefined {
    const { currency, decimalMark } = this.sheet;
    return this.number(field, fields.amount, decimalsOf(currency), (typed) =>
      readTypedMoney(typed, currency, decimalMark),
    );
  }

  quantity(field: Field, rule: z.ZodType<number>, decimals: number = limits.quantityDecimals): number | undefined {
    return this.number(field, rule, decimals, (typed) => readTypedNumber(typed, decimals, this.sheet.decimalMark));
  }

  percentage(field: Field): number | undefined {
    // No rate is in the thousands, so its only mark is a decimal one.
    return this.number(field, fields.percentage, limits.quantityDecimals, (typed) =>
      readTypedPercentage(typed, limits.quantityDecimals, typed.includes(',') ? ',' : '.'),
    );
  }
}

import { field, limits } from '@backoffice/core';
import { z } from 'zod';
import { columnsOf } from './columns';
import { customerHeadings, type CustomerField } from './headings';
import type { Row } from './row';
import { Sheet, type Entry, type Reader, type ReadFile } from './sheet';
import { readTable } from './table';

export interface CustomerEntry extends Entry<CustomerField> {
  id?: string;
  name?: string;
  phone?: string;
  email?: string;
  notes?: string;
  points?: number;
  marketingConsent?: boolean;
}

const example = { en: 'Name, Email, Phone', es: 'Nombre, Correo, Teléfono' };
const NAMING: CustomerField[] = ['id', 'name', 'email', 'phone'];
const balance = z.number().min(0).max(limits.amountMinor);

function nameOf(row: Row<CustomerField>): string | undefined {
  if (row.raw('lastName')) return row.check('name', field.name, `${row.raw('name')} ${row.raw('lastName')}`);
  return row.text(row.raw('name') ? 'name' : 'company');
}

/** Loyverse keeps fractions of a point. */
function pointsOf(row: Row<CustomerField>): number | undefined {
  const points = row.quantity('points', balance, /[.,]\d{3}$/.test(row.raw('points')) ? 0 : 2);
  if (points && !Number.isInteger(points)) row.remarks.note('points', 'number_rounded', { decimals: 0 });
  return points && Math.round(points);
}

export async function readCustomerFile(bytes: Buffer, reader: Reader): Promise<ReadFile<CustomerEntry>> {
  const table = await readTable(bytes, {
    headings: customerHeadings,
    suffices: (fields) => NAMING.some((naming) => fields.includes(naming)),
    example: example[reader.language],
  });
  return new Sheet(table, columnsOf(table.header, customerHeadings), reader).read((row) => ({
    remarks: row.remarks,
    id: row.id('id'),
    name: nameOf(row),
    phone: row.code('phone', field.phone),
    email: row.text('email', field.email),
    notes: row.text('notes', field.note),
    points: pointsOf(row),
    marketingConsent: row.flag('consent'),
  }));
}

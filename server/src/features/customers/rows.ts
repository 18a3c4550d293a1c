import { customerSearchWords, fold, phoneDigits } from '@backoffice/core';
import type { BrandContext } from '../../http/context';
import { phoneTail } from './phones';

export interface Contact {
  name: string;
  phone?: string | null;
  email?: string | null;
}

export const customerColumns = [
  'id',
  'brandId',
  'name',
  'phone',
  'email',
  'notes',
  'marketingConsent',
  'points',
] as const;

/** The columns by which a customer is sorted, matched and searched. */
export function keysOf({ name, phone, email }: Contact) {
  return {
    nameKey: fold(name),
    phoneTail: phone ? phoneTail(phone) : null,
    searchKey: customerSearchWords([name, email, phoneDigits(phone ?? '')].join(' ')).join(' '),
  };
}

export const insertCustomer = (
  { db, brand }: BrandContext,
  fields: Contact & { notes?: string | null; marketingConsent?: boolean },
) =>
  db
    .insertInto('customers')
    .values({ ...fields, ...keysOf(fields), brandId: brand.id })
    .returning(customerColumns)
    .executeTakeFirstOrThrow();

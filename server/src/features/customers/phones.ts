import { fold, phoneDigits } from '@backoffice/core';
import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import { isAnyOf } from '../../db/filters';
import type { BrandContext } from '../../http/context';

/** The end of a number, which is the same however its country and area are dialled. It finds candidates by index. */
export const phoneTail = (phone: string): string => phoneDigits(phone).slice(-6);

interface TypedPhone {
  digits: string;
  /** The number, if it names its own country. */
  international?: PhoneNumber;
}

function readPhone(phone: string): TypedPhone {
  const digits = phoneDigits(phone);
  if (/^\P{Nd}*\+/u.test(fold(phone))) return { digits, international: parsePhoneNumberFromString(`+${digits}`) };
  const dialledAbroad = digits.startsWith('00') ? parsePhoneNumberFromString(`+${digits.slice(2)}`) : undefined;
  return { digits, international: dialledAbroad?.isValid() ? dialledAbroad : undefined };
}

const withoutTrunkZero = (digits: string) => digits.replace(/^0(?=\d{7})/, '');

function isSame(one: TypedPhone, other: TypedPhone): boolean {
  if (one.digits === other.digits) return true;
  const known = one.international ?? other.international;
  if (!known) return withoutTrunkZero(one.digits) === withoutTrunkZero(other.digits);
  const home = { defaultCountry: known.country, defaultCallingCode: known.countryCallingCode };
  const inFull = ({ digits, international }: TypedPhone) =>
    (international ?? parsePhoneNumberFromString(digits, home))?.number;
  return inFull(one) === inFull(other);
}

/** A brand has no country, so a number without one is read in the other's. */
export const isSamePhone = (one: string, other: string): boolean => isSame(readPhone(one), readPhone(other));

/** The ids of the customers with each number, by the number as given. Those with the very same digits come first. */
export async function customersWithPhones(
  { db, brand }: BrandContext,
  phones: string[],
): Promise<Map<string, string[]>> {
  const candidates = await db
    .selectFrom('customers')
    .select(['id', 'phone'])
    .where('brandId', '=', brand.id)
    .where(isAnyOf('phoneTail', [...new Set(phones.map(phoneTail))]))
    .$narrowType<{ phone: string }>()
    .execute();
  const byTail = new Map<string, (TypedPhone & { id: string })[]>(phones.map((phone) => [phoneTail(phone), []]));
  for (const { id, phone } of candidates) byTail.get(phoneTail(phone))?.push({ id, ...readPhone(phone) });

  function idsWith(phone: string): string[] {
    const typed = readPhone(phone);
    const distance = ({ digits }: TypedPhone) => Number(digits !== typed.digits);
    return (byTail.get(phoneTail(phone)) ?? [])
      .filter((stored) => isSame(typed, stored))
      .sort((one, other) => distance(one) - distance(other) || one.id.localeCompare(other.id))
      .map(({ id }) => id);
  }
  return new Map([...new Set(phones)].map((phone) => [phone, idsWith(phone)]));
}

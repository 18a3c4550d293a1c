import { phoneDigits } from '@backoffice/core';
import { isSamePhone, phoneTail } from '../../customers/phones';
import type { Index } from '../matching';

// Real numbers seldom share their last digits. A made-up file must not have each row compared with all the others.
const MOST_COMPARED = 10;

interface Keyed {
  phone?: string | null;
}

/** Finds those with the same phone, however it is written. */
export function phoneIndex<Held extends Keyed>(): Index<Keyed, Held> {
  const holders = new Map<string, Held[]>();
  const phonesByTail = new Map<string, string[]>();
  return {
    add(record) {
      const { phone } = record;
      if (!phone || holders.get(phoneDigits(phone))?.push(record)) return;
      holders.set(phoneDigits(phone), [record]);
      const tail = phoneTail(phone);
      phonesByTail.set(tail, [phone, ...(phonesByTail.get(tail) ?? [])].slice(0, MOST_COMPARED));
    },
    find({ phone }) {
      if (!phone) return [];
      const alike = phonesByTail.get(phoneTail(phone))?.filter((other) => other !== phone && isSamePhone(phone, other));
      const spellings = new Set([phone, ...(alike ?? [])].map(phoneDigits));
      return [...spellings].flatMap((digits) => holders.get(digits)?.slice(0, 2) ?? []);
    },
  };
}

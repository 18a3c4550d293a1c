import { fold, withLatinDigits } from '../text/fold';

// Left out of both the search and the searched text, so "(555) 010-99" finds 55501099 and "obrien" finds O’Brien.
const PUNCTUATION = /[().,+/'\p{Pd}\p{Cf}]/gu;

export const customerSearchWords = (text: string): string[] =>
  withLatinDigits(fold(text)).replace(PUNCTUATION, '').split(' ').filter(Boolean);

export const phoneDigits = (phone: string): string => withLatinDigits(fold(phone)).replace(/\D/g, '');

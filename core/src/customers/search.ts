import { fold } from '../text/fold';

// Left out of both the search and the searched text, so "(555) 010-99" finds 55501099 and "obrien" finds O’Brien.
const PUNCTUATION = /[().,+/'\p{Pd}\p{Cf}]/gu;

export const customerSearchWords = (text: string): string[] =>
  fold(text).replace(PUNCTUATION, '').split(' ').filter(Boolean);

export const phoneDigits = (phone: string): string => fold(phone).replace(/\D/g, '');

import { Refusal } from '../refusal';
import type { Voided } from './voids';

export const manualCashKinds = ['float', 'pay_in', 'pay_out'] as const;
export const cashKinds = [...manualCashKinds, 'sale_cash', 'refund_cash'] as const;
export type CashKind = (typeof cashKinds)[number];

export const takesCashOut = (kind: CashKind): boolean => kind === 'pay_out' || kind === 'refund_cash';

/** An empty drawer can be opened, but nothing else is worth an entry of zero. */
export const isValidCashAmount = ({ kind, amountMinor }: { kind: CashKind; amountMinor: number }): boolean =>
  kind === 'float' || amountMinor > 0;

type VoidableEntry = { kind: CashKind; voided: Voided };

/** A sale's or refund's entry belongs to its order, where the payment is voided. */
export const canVoidCashEntry = ({ kind, voided }: VoidableEntry): boolean =>
  !voided && manualCashKinds.some((manual) => manual === kind);

export function checkCashVoid(entry: VoidableEntry, amountMinor: number | undefined): void {
  if (!canVoidCashEntry(entry)) throw new Refusal(entry.voided ? 'already_voided' : 'entry_of_order');
  if (amountMinor !== undefined && !isValidCashAmount({ kind: entry.kind, amountMinor }))
    throw new Refusal('empty_correction', { field: 'amountMinor' });
}

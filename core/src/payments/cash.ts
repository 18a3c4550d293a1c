export const manualCashKinds = ['float', 'pay_in', 'pay_out'] as const;
export const cashKinds = [...manualCashKinds, 'sale_cash', 'refund_cash'] as const;
export type CashKind = (typeof cashKinds)[number];

export const takesCashOut = (kind: CashKind): boolean => kind === 'pay_out' || kind === 'refund_cash';

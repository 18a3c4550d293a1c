import { Refusal } from '../refusal';
import type { FullOrder, OrderPayment, WantedPayment, WantedRefund, WantedVoid } from './contract';
import { CANCELLED, isSameStep, stepsAhead } from './flow';
import { canTakePayment, netValue, settle, stillPaid, stillToPay, sumOfTenders, type Tender } from './payments';
import { allocateRefund, unitsLeft, valueOfUnits, type LineUnits, type RefundableLine } from './refunds';

type RecordedTender = Tender & Pick<OrderPayment, 'id' | 'voided' | 'replacesId'>;

export interface OrderState extends Pick<FullOrder, 'status' | 'flow' | 'totalMinor' | 'paidMinor' | 'refundedMinor'> {
  lines: RefundableLine[];
  payments: RecordedTender[];
}

/** What one action does to an order. */
export interface OrderChange {
  status?: string;
  /** Why the status changed. */
  reason?: string | null;
  tenders?: Tender[];
  /** What a void takes out of the payments. */
  voidedMinor?: number;
  /** What a refund or cancellation takes out of the order's value. */
  takenBackMinor?: number;
  /** The units that are no longer sold. They go back into stock, unless `unstocked` covers them. */
  returned?: LineUnits;
  /** Which units never go back into stock: those returned now, or all that the order still has. */
  unstocked?: 'returned' | 'all';
}

function refuseIfCancelled(order: OrderState): void {
  if (order.status === CANCELLED) throw new Refusal('order_cancelled');
}

const allUnitsLeft = ({ lines }: OrderState): LineUnits =>
  new Map(lines.filter((line) => unitsLeft(line) > 0).map((line) => [line.id, unitsLeft(line)]));

export function planAdvance(order: OrderState, from?: string): OrderChange {
  refuseIfCancelled(order);
  if (from !== undefined && !isSameStep(from, order.status)) throw new Refusal('order_moved_on', { field: 'from' });
  const [status] = stepsAhead(order);
  if (!status) throw new Refusal('order_completed');
  return { status };
}

export function planPayment(order: OrderState, wanted: WantedPayment): OrderChange {
  refuseIfCancelled(order);
  if (!canTakePayment(order)) throw new Refusal('nothing_to_pay');
  return { tenders: settle(stillToPay(order), [wanted], 'amountMinor') };
}

function chosenUnits(order: OrderState, chosen: NonNullable<WantedRefund['lines']>): LineUnits {
  const units = new Map<string, number>();
  chosen.forEach(({ lineId, qty }, index) => {
    const line = order.lines.find(({ id }) => id === lineId);
    if (!line) throw new Refusal('line_not_in_order', { field: `lines.${index}.lineId` });
    const sum = (units.get(lineId) ?? 0) + qty;
    if (sum > unitsLeft(line))
      throw new Refusal('refund_quantity_too_large', {
        field: `lines.${index}.qty`,
        details: { left: unitsLeft(line) },
      });
    units.set(lineId, sum);
  });
  return units;
}

/** The payments and refunds that stand, with each correction in the place of the payment that it replaces. */
function standingTenders({ payments }: OrderState): Tender[] {
  const inPlaceOf = (payment: RecordedTender): Tender[] =>
    payment.voided ? payments.filter(({ replacesId }) => replacesId === payment.id).flatMap(inPlaceOf) : [payment];
  return payments.filter(({ replacesId }) => !replacesId).flatMap(inPlaceOf);
}

export function planRefund(order: OrderState, wanted: WantedRefund): OrderChange {
  const { lines, methodId, reason, restock = true } = wanted;
  refuseIfCancelled(order);
  const chosen = lines && chosenUnits(order, lines);
  const amountMinor = chosen ? valueOfUnits(order.lines, chosen) : (wanted.amountMinor ?? stillPaid(order));
  if (amountMinor > stillPaid(order)) throw new Refusal('refund_too_large', { field: lines ? 'lines' : 'amountMinor' });
  // Giving back all that was paid is about the whole order, even if only a part of it was paid.
  const isOfEverything = !chosen && amountMinor === stillPaid(order);
  const unstocked = restock ? undefined : isOfEverything ? 'all' : 'returned';
  if (amountMinor === 0) {
    if (!chosen) throw new Refusal('nothing_to_refund');
    return { returned: chosen, unstocked };
  }
  const tenders: Tender[] = methodId
    ? [{ methodId, kind: 'refund', amountMinor }]
    : allocateRefund(standingTenders(order), amountMinor);
  return {
    tenders: tenders.map((tender) => ({ ...tender, reason })),
    takenBackMinor: amountMinor,
    returned: amountMinor === netValue(order) ? allUnitsLeft(order) : chosen,
    unstocked,
  };
}

export function planCancellation(order: OrderState, reason?: string | null): OrderChange {
  refuseIfCancelled(order);
  if (stillPaid(order) > 0) throw new Refusal('refund_first');
  return { status: CANCELLED, reason, takenBackMinor: netValue(order), returned: allUnitsLeft(order) };
}

type VoidablePayment = Pick<OrderPayment, 'kind' | 'voided'>;

function barToVoiding({ status }: Pick<OrderState, 'status'>, { kind, voided }: VoidablePayment) {
  if (kind === 'refund') return 'refund_not_voidable';
  if (voided) return 'already_voided';
  return status === CANCELLED ? 'order_cancelled' : undefined;
}

/** One that has been refunded can be voided only with a correction that covers the refunds. */
export const canVoidPayment = (order: Pick<OrderState, 'status'>, payment: VoidablePayment): boolean =>
  !barToVoiding(order, payment);

/** A correction has the method and the amount of the payment, unless it names others. */
export function planVoid(order: OrderState, payment: RecordedTender, meant: Omit<WantedVoid, 'reason'>): OrderChange {
  const bar = barToVoiding(order, payment);
  if (bar) throw new Refusal(bar);
  const { methodId = payment.methodId, amountMinor = payment.amountMinor } = meant;
  const corrections = (meant.methodId ?? meant.amountMinor) ? [{ methodId, amountMinor }] : [];
  const tenders = settle(stillToPay(order) + payment.amountMinor, corrections, 'amountMinor');
  if (stillPaid(order) + sumOfTenders(tenders, 'payment') < payment.amountMinor)
    throw new Refusal('void_below_refunds');
  return { tenders, voidedMinor: payment.amountMinor };
}

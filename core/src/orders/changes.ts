import { Refusal } from '../refusal';
import type { FullOrder, WantedPayment, WantedRefund } from './contract';
import { CANCELLED, stepsAhead } from './flow';
import { settle, stillPaid, stillToPay, type Tender } from './payments';
import { allocateRefund, unitsLeft, valueOfUnits, type LineUnits, type RefundableLine } from './refunds';

export interface OrderState extends Pick<FullOrder, 'status' | 'flow' | 'totalMinor' | 'paidMinor' | 'refundedMinor'> {
  lines: RefundableLine[];
  payments: Tender[];
}

/** What one action does to an order. */
export interface OrderChange {
  status?: string;
  tenders?: Tender[];
  /** What goes back into stock. */
  returned?: LineUnits;
}

function refuseIfCancelled(order: OrderState): void {
  if (order.status === CANCELLED) throw new Refusal('order_cancelled');
}

const allUnitsLeft = ({ lines }: OrderState): LineUnits =>
  new Map(lines.filter((line) => unitsLeft(line) > 0).map((line) => [line.id, unitsLeft(line)]));

export function planAdvance(order: OrderState, from?: string): OrderChange {
  refuseIfCancelled(order);
  if (from !== undefined && from !== order.status) throw new Refusal('order_moved_on', { field: 'from' });
  const [status] = stepsAhead(order);
  if (!status) throw new Refusal('order_completed');
  return { status };
}

export function planPayment(order: OrderState, wanted: WantedPayment): OrderChange {
  refuseIfCancelled(order);
  if (stillToPay(order) === 0) throw new Refusal('nothing_to_pay');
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

export function planRefund(order: OrderState, { lines, methodId, ...wanted }: WantedRefund): OrderChange {
  refuseIfCancelled(order);
  const returned = lines && chosenUnits(order, lines);
  const amountMinor = returned ? valueOfUnits(order.lines, returned) : (wanted.amountMinor ?? stillPaid(order));
  if (amountMinor > stillPaid(order)) throw new Refusal('refund_too_large', { field: lines ? 'lines' : 'amountMinor' });
  if (amountMinor === 0) {
    if (!returned) throw new Refusal('nothing_to_refund');
    return { returned };
  }
  return {
    tenders: methodId ? [{ methodId, kind: 'refund', amountMinor }] : allocateRefund(order.payments, amountMinor),
    returned: order.refundedMinor + amountMinor === order.totalMinor ? allUnitsLeft(order) : returned,
  };
}

export function planCancellation(order: OrderState): OrderChange {
  refuseIfCancelled(order);
  if (stillPaid(order) > 0) throw new Refusal('refund_first');
  return { status: CANCELLED, returned: allUnitsLeft(order) };
}

import { Refusal, type ErrorCode } from '../refusal';
import type { PurchaseOrderStatus } from './contract';

export type PurchaseAction = 'edit' | 'send' | 'receive' | 'close' | 'cancel';

export const openPurchaseStatuses: PurchaseOrderStatus[] = ['sent', 'received_partial'];
export const unfinishedPurchaseStatuses: PurchaseOrderStatus[] = ['draft', ...openPurchaseStatuses];

const actions: Record<PurchaseAction, { from: PurchaseOrderStatus[]; otherwise: ErrorCode }> = {
  edit: { from: ['draft'], otherwise: 'purchase_not_draft' },
  send: { from: ['draft'], otherwise: 'purchase_not_draft' },
  receive: { from: openPurchaseStatuses, otherwise: 'purchase_not_open' },
  close: { from: ['received_partial', 'received'], otherwise: 'purchase_not_closable' },
  cancel: { from: ['draft', 'sent'], otherwise: 'purchase_not_cancellable' },
};

export const purchaseAllows = (status: PurchaseOrderStatus, action: PurchaseAction): boolean =>
  actions[action].from.includes(status);

export function checkPurchaseAllows(status: PurchaseOrderStatus, action: PurchaseAction): void {
  if (!purchaseAllows(status, action)) throw new Refusal(actions[action].otherwise);
}

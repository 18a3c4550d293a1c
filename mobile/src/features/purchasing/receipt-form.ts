import { field, routes, type ReceiptLine } from '@backoffice/core';
import { z } from 'zod';

// The routes take only what arrived. A form lists every line, with 0 for one that did not.
export const receiptRows = z.array(
  routes.receivePurchaseOrder.input.shape.lines.element.extend({ qty: field.quantity }),
);

export const arrivedOf = (rows: ReceiptLine[]): ReceiptLine[] => rows.filter(({ qty }) => qty > 0);

export const rowFieldOf = (sentField: string, { lines }: { lines: ReceiptLine[] }): string =>
  sentField.replace(/\d+/, (at) => String(lines.flatMap(({ qty }, index) => (qty > 0 ? [index] : []))[Number(at)]));

import { purchaseOrderHandlers } from './purchase-orders';
import { receivingHandlers } from './receiving';
import { reorderHandlers } from './reorder';
import { supplierHandlers } from './suppliers';

export const purchasingHandlers = [
  ...supplierHandlers,
  ...purchaseOrderHandlers,
  ...receivingHandlers,
  ...reorderHandlers,
];

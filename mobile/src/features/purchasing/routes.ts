import type { PurchaseOrder, PurchaseReceipt } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { PurchaseOrderFormScreen } from './screens/purchase-order-form-screen';
import { PurchaseOrderScreen } from './screens/purchase-order-screen';
import { PurchaseReceiptScreen } from './screens/purchase-receipt-screen';
import { PurchasingScreen } from './screens/purchasing-screen';
import { SuppliersScreen } from './screens/suppliers-screen';
import { VoidReceiptScreen } from './screens/void-receipt-screen';

// The forms take the order as it was on screen, so that a reread cannot shift the lines being typed in.
export interface PurchasingParams {
  Purchasing: { filter: 'open' } | undefined;
  PurchaseOrder: { id: string };
  PurchaseOrderForm: { order: PurchaseOrder } | undefined;
  PurchaseReceipt: { order: PurchaseOrder };
  VoidReceipt: { order: PurchaseOrder; receipt: PurchaseReceipt };
  Suppliers: undefined;
}

export const purchasingScreens: ScreenTable<PurchasingParams> = {
  Purchasing: { component: PurchasingScreen, access: 'purchasing.read' },
  PurchaseOrder: { component: PurchaseOrderScreen, access: 'purchasing.read' },
  PurchaseOrderForm: { component: PurchaseOrderFormScreen, access: 'purchasing.manage' },
  PurchaseReceipt: { component: PurchaseReceiptScreen, access: 'purchasing.manage' },
  VoidReceipt: { component: VoidReceiptScreen, access: 'purchasing.manage' },
  Suppliers: { component: SuppliersScreen, access: 'suppliers.read' },
};

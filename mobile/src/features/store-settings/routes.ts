import type { ScreenTable } from '@/navigation/screen-table';
import type { StorePageName } from './components/store-page';
import { BrandDetailsScreen } from './screens/brand-details-screen';
import { OnlineOrderingScreen } from './screens/online-ordering-screen';
import { OrderFlowScreen } from './screens/order-flow-screen';
import { PaymentMethodsScreen } from './screens/payment-methods-screen';
import { ReceiptDefaultsScreen } from './screens/receipt-defaults-screen';

export interface StoreSettingsParams extends Record<StorePageName, { storeId: string }> {
  BrandDetails: undefined;
}

export const storeSettingsScreens: ScreenTable<StoreSettingsParams> = {
  BrandDetails: { component: BrandDetailsScreen, access: 'brand.edit' },
  OnlineOrdering: { component: OnlineOrderingScreen, access: 'brand.edit' },
  OrderFlow: { component: OrderFlowScreen, access: 'brand.edit' },
  PaymentMethods: { component: PaymentMethodsScreen, access: 'paymentMethods.edit' },
  ReceiptDefaults: { component: ReceiptDefaultsScreen, access: 'brand.edit' },
};

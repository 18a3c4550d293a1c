import type { ScreenTable } from '@/navigation/screen-table';
import type { StorePageName } from './components/StorePage';
import { BrandDetailsScreen } from './screens/BrandDetailsScreen';
import { OnlineOrderingScreen } from './screens/OnlineOrderingScreen';
import { OrderFlowScreen } from './screens/OrderFlowScreen';
import { PaymentMethodsScreen } from './screens/PaymentMethodsScreen';
import { ReceiptDefaultsScreen } from './screens/ReceiptDefaultsScreen';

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

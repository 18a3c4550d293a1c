import type { Store } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { BrandPickerScreen } from './screens/BrandPickerScreen';
import { NewBrandScreen } from './screens/NewBrandScreen';
import { StorePickerScreen } from './screens/StorePickerScreen';
import { StoreFormScreen } from './screens/StoreFormScreen';

export interface BrandsParams {
  BrandPicker: undefined;
  NewBrand: undefined;
  StorePicker: undefined;
  StoreForm: { store: Store } | undefined;
}

export const brandsScreens: ScreenTable<BrandsParams> = {
  BrandPicker: { component: BrandPickerScreen, access: 'signedIn' },
  NewBrand: { component: NewBrandScreen, access: 'signedIn' },
  StorePicker: { component: StorePickerScreen, access: 'brand.read' },
  StoreForm: { component: StoreFormScreen, access: 'brand.edit' },
};

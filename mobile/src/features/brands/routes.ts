import type { Store } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { BrandPickerScreen } from './screens/brand-picker-screen';
import { NewBrandScreen } from './screens/new-brand-screen';
import { StorePickerScreen } from './screens/store-picker-screen';
import { StoreFormScreen } from './screens/store-form-screen';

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

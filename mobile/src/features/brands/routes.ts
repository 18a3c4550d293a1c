import type { ScreenTable } from '@/navigation/screen-table';

export interface BrandsParams {
  BrandPicker: undefined;
  StorePicker: undefined;
}

export const brandsScreens: ScreenTable<BrandsParams> = {};

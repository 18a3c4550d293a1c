import type { ScreenTable } from '@/navigation/screen-table';
import { ImportScreen } from './screens/import-screen';

/** One screen, under a name for each kind of file, since each has its own right. */
export interface ImportsParams {
  ImportProducts: undefined;
  ImportStock: undefined;
  ImportCustomers: undefined;
}

export const importsScreens: ScreenTable<ImportsParams> = {
  ImportProducts: { component: ImportScreen, access: 'catalog.edit' },
  ImportStock: { component: ImportScreen, access: 'stock.edit' },
  ImportCustomers: { component: ImportScreen, access: 'customers.add' },
};

import { defineStrings } from '@/i18n/strings';

export const settingsStrings = defineStrings(
  { you: 'You', storeDetails: 'Store details' },
  { you: 'Tú', storeDetails: 'Datos de la tienda' },
);

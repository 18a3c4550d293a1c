import { defineStrings } from '@/i18n/strings';

export const settingsStrings = defineStrings(
  {
    ownLanguage: 'English',
    business: 'Business',
    storeDetails: 'Store details',
    settingsOf: 'Settings of',
    tax: 'Tax {{rate}}%',
    on: 'On',
    off: 'Off',
  },
  {
    ownLanguage: 'Español',
    business: 'Negocio',
    storeDetails: 'Datos de la tienda',
    settingsOf: 'Ajustes de',
    tax: 'Impuesto del {{rate}} %',
    on: 'Activados',
    off: 'Desactivados',
  },
);

import { defineStrings } from '@/i18n/strings';

export const settingsStrings = defineStrings(
  {
    profileDetail: 'Name, language, password and data deletion',
    business: 'Business',
    storeDetails: 'Store details',
    settingsOf: 'Settings of',
    tax: 'Tax {{rate}}%',
    on: 'On',
    off: 'Off',
  },
  {
    profileDetail: 'Nombre, idioma, contraseña y borrado de datos',
    business: 'Negocio',
    storeDetails: 'Datos de la tienda',
    settingsOf: 'Ajustes de',
    tax: 'Impuesto del {{rate}} %',
    on: 'Activados',
    off: 'Desactivados',
  },
);

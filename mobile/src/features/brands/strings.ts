import { defineStrings } from '@/i18n/strings';

export const brandsStrings = defineStrings(
  {
    brands: 'Brands',
    newBrand: 'New brand',
    first: 'Create your first brand',
    firstDetail: 'A brand holds your stores, catalog and team.',
    invitation: 'Invitation',
    currency: 'Currency',
    timezone: 'Timezone',
    stores: 'Stores',
    addStore: 'Add store',
    firstStore: 'Add your first store',
    address: 'Address',
    online: 'Online ordering',
    switchBrand: 'Switch brand',
  },
  {
    brands: 'Marcas',
    newBrand: 'Nueva marca',
    first: 'Crea tu primera marca',
    firstDetail: 'Una marca reúne tus tiendas, tu catálogo y tu equipo.',
    invitation: 'Invitación',
    currency: 'Moneda',
    timezone: 'Zona horaria',
    stores: 'Tiendas',
    addStore: 'Añadir tienda',
    firstStore: 'Añade tu primera tienda',
    address: 'Dirección',
    online: 'Pedidos en línea',
    switchBrand: 'Cambiar de marca',
  },
);

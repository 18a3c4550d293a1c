import type { Wording } from '../text/language';

/** The most that one account, brand, member or store may hold. The wording completes the `quota_reached` message. */
export const quotas = {
  brands: { limit: 25, en: 'brands for one account', es: 'marcas por cuenta' },
  stores: { limit: 2000, en: 'stores in one brand', es: 'tiendas por marca' },
  products: { limit: 100_000, en: 'products in one brand', es: 'productos por marca' },
  invitations: { limit: 2000, en: 'open invitations in one brand', es: 'invitaciones pendientes por marca' },
  photos: { limit: 20_000, en: 'photos in one brand', es: 'fotos por marca' },
  roles: { limit: 100, en: 'named roles in one brand', es: 'roles propios por marca' },
  assignments: { limit: 50, en: 'assignments for one member', es: 'asignaciones por miembro' },
  tills: { limit: 200, en: 'tills in one store', es: 'cajas por tienda' },
} satisfies Record<string, Wording & { limit: number }>;

export type Quota = keyof typeof quotas;

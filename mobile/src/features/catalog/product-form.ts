import { routes, type Product } from '@backoffice/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

type Schema = typeof routes.createProduct.input;

export type ProductValues = z.input<Schema> & { tracksStock: boolean };

/** The fields under "Track stock" stay in the form while it is off, and are neither checked nor sent. */
export const productFormSchema = z
  .custom<ProductValues>()
  .transform(({ tracksStock, ...fields }): z.input<Schema> => (tracksStock ? fields : { ...fields, trackStock: null }))
  .pipe(routes.createProduct.input);

export const trackingIn = (storeId?: string) => ({
  tracksStock: storeId !== undefined,
  trackStock: { storeId: storeId ?? '', onHand: null },
});

export interface ProductFormProps {
  form: UseFormReturn<ProductValues, unknown, z.output<Schema>>;
}

export const valuesOfProduct = ({ id, soldOut, outOfStock, ...fields }: Product) => ({ ...fields, ...trackingIn() });

const withoutId = <Row extends { id: string }>({ id, ...fields }: Row) => fields;

/** A copy has no codes yet, and does not draw on the original's own count. */
export const valuesOfCopy = (original: Product): ProductValues => ({
  ...valuesOfProduct(original),
  sku: null,
  barcode: null,
  itemId: null,
  active: true,
  addonGroups: original.addonGroups.map((group) => ({ ...withoutId(group), options: group.options.map(withoutId) })),
});

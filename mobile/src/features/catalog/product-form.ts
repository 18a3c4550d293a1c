import type { Product, routes } from '@backoffice/core';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type Schema = typeof routes.createProduct.input;

export type ProductValues = z.input<Schema>;

export interface ProductFormProps {
  form: UseFormReturn<ProductValues, unknown, z.output<Schema>>;
}

export const valuesOfProduct = ({ id, soldOut, outOfStock, ...fields }: Product) => ({ ...fields, trackStock: null });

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

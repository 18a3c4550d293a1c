import type { routes } from '@backoffice/core';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type Schema = typeof routes.createProduct.input;

export type ProductValues = z.input<Schema>;

export interface ProductFormProps {
  form: UseFormReturn<ProductValues, unknown, z.output<Schema>>;
}

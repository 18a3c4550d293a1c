import type { NewSale, routes } from '@backoffice/core';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type SaleForm = UseFormReturn<z.input<typeof routes.createOrder.input>, unknown, NewSale>;

/** One payment of the whole total. Its method must be chosen, so that no sale is booked to a wrong one by default. */
export const undecidedPayment = () => [{ methodId: '' }];

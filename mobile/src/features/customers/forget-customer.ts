import { queryClient } from '@/services/api/cache';

/** Drops an erased customer's details from this device. Lists that are on a screen stay, to be reread. */
export function forgetCustomer(id: string): void {
  const mentions = (value: unknown) => JSON.stringify(value ?? null).includes(id);
  queryClient.removeQueries({
    predicate: (query) => mentions(query.queryKey) || (!query.isActive() && mentions(query.state.data)),
  });
}

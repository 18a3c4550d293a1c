import { needsPassword, Refusal } from '@backoffice/core';
import type { SignedInRequest } from '../../http/context';
import { confirmPassword } from '../../security/passwords';

/** The `prepare` step of a route that may change who is an owner. True if the caller gave their password. */
export async function checkGivenPassword(
  { services, caller }: SignedInRequest,
  { password }: { password?: string },
): Promise<boolean> {
  if (password) await confirmPassword(services, caller.userId, password);
  return Boolean(password);
}

export function requirePassword(isConfirmed: boolean, change: Parameters<typeof needsPassword>[0]): void {
  if (needsPassword(change) && !isConfirmed) throw new Refusal('password_required', { field: 'password' });
}

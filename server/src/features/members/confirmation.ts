import { needsPassword, Refusal } from '@backoffice/core';
import type { MemberRequest } from '../../http/context';
import { fromPerson } from '../../http/handlers';
import { confirmPassword } from '../../security/passwords';

/** The `prepare` step of a route that may change who is an owner. True if the caller gave their password. */
export async function checkGivenPassword(
  request: MemberRequest,
  { password }: { password?: string },
): Promise<boolean> {
  if (password) await confirmPassword(request.services, fromPerson(request).caller.userId, password);
  return Boolean(password);
}

export function requirePassword(isConfirmed: boolean, change: Parameters<typeof needsPassword>[0]): void {
  if (needsPassword(change) && !isConfirmed) throw new Refusal('password_required', { field: 'password' });
}

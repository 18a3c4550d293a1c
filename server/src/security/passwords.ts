import { Refusal } from '@backoffice/core';
import { hash, verify } from '@node-rs/argon2';
import { asSystem } from '../db/system';
import type { Services } from '../services';
import { countAttempt, refuseIfSpent, type Counter } from './attempts';

/** argon2id, the library's default. Slow on purpose, so never inside a transaction. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Checks a password under the limits on wrong ones. An unknown account takes as long as a known one. */
export async function isPassword(
  services: Services,
  who: string,
  password: string,
  passwordHash: string | undefined,
  signInAddress?: string,
): Promise<boolean> {
  // Guesses count against the password that they were aimed at, so a new password ends the lock-out.
  const counters: Counter[] = [['wrongPassword', `${who} ${passwordHash}`]];
  if (signInAddress) counters.push(['failedSignIn', signInAddress]);
  for (const counter of counters) await refuseIfSpent(services, ...counter);
  const isRight = passwordHash ? await verify(passwordHash, password) : await hashPassword(password).then(() => false);
  // Asked again, so that guesses sent all at once get no more answers than guesses sent in turn.
  for (const counter of counters) await (isRight ? refuseIfSpent : countAttempt)(services, ...counter);
  return isRight;
}

export async function confirmPassword(services: Services, userId: string, password: string): Promise<void> {
  const user = await asSystem(services.database, (db) =>
    db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst(),
  );
  if (!(await isPassword(services, userId, password, user?.passwordHash)))
    throw new Refusal('wrong_password', { field: 'password' });
}

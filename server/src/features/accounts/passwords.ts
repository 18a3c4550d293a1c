import { CODE_TRIES, Refusal, routes, fillWording, type Language } from '@backoffice/core';
import type { Db } from '../../db/query-builder';
import { asSystem } from '../../db/system';
import { handlePublic, handleSignedIn } from '../../http/handlers';
import { countAttempt } from '../../security/attempts';
import { isCode, makeCode } from '../../security/codes';
import { confirmPassword, hashPassword } from '../../security/passwords';
import type { Services } from '../../services';
import { daysAfter } from './expiry';
import { writeAccount } from './writes';

const subject = { en: 'Your password reset code', es: 'Tu código para restablecer la contraseña' };
const body = {
  en: 'Enter this code in the app to choose a new password:\n\n{{code}}\n\nIt works once, within an hour. If you did not ask for it, nothing has changed.',
  es: 'Escribe este código en la app para elegir una contraseña nueva:\n\n{{code}}\n\nSirve una vez, durante una hora. Si no lo pediste, nada ha cambiado.',
};

/** Makes a reset code that ends any earlier one. Undefined if no account has the address. */
export function issueResetCode(
  { database, keys, now }: Pick<Services, 'database' | 'keys' | 'now'>,
  email: string,
): Promise<{ code: string; locale: Language } | undefined> {
  const { code, codeHash } = makeCode(keys);
  const reset = { codeHash, wrongTries: 0, expiresAt: daysAfter(now(), 1 / 24) };
  return asSystem(database, async (db) => {
    const user = await db.selectFrom('users').select(['id', 'locale']).where('email', '=', email).executeTakeFirst();
    if (!user) return undefined;
    await db
      .insertInto('passwordResets')
      .values({ userId: user.id, ...reset })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
      .execute();
    return { code, locale: user.locale };
  });
}

/** Counts one try at an account's reset code, and answers with the reset if the code is right. */
async function tryResetCode({ database, keys, now }: Services, email: string, code: string) {
  const reset = await asSystem(database, (db) =>
    db
      .updateTable('passwordResets')
      .set((column) => ({ wrongTries: column('wrongTries', '+', 1) }))
      .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
      .where('wrongTries', '<', CODE_TRIES)
      .where('expiresAt', '>', now())
      .returning(['userId', 'codeHash'])
      .executeTakeFirst(),
  );
  return reset && isCode(keys, code, reset.codeHash) ? reset : undefined;
}

const setPassword = (db: Db, userId: string, passwordHash: string) =>
  db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();

const wrongCode = () => new Refusal('wrong_reset_code', { field: 'code' });

// The repeat of a saved write brings a password or a code that is no longer right, so each is refused only in `run`.
export const passwordHandlers = [
  handleSignedIn(routes.changePassword, async (request, { password, newPassword }) => {
    const { userId, signInId } = request.caller;
    const refusal = await confirmPassword(request.services, userId, password).catch((error: Error) => error);
    const passwordHash = refusal ? undefined : await hashPassword(newPassword);
    await writeAccount(request, (db) => ({
      async run() {
        if (!passwordHash) throw refusal;
        await setPassword(db, userId, passwordHash);
        // A reset may have ended this sign-in while the password was being checked.
        await db
          .selectFrom('signIns')
          .select('id')
          .where('id', '=', signInId)
          .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
        await db.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', signInId).execute();
        await db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
      },
    }));
  }),

  handlePublic(routes.forgotPassword, async ({ services }, { email }) => {
    // Without mail a new code would reach nobody, and would end the one from the operator.
    if (!services.config.smtpUrl) return;
    await countAttempt(services, 'resetMail', email);
    const reset = await issueResetCode(services, email);
    // Not awaited, so that the time taken does not tell whether the account exists.
    if (reset)
      void services.mailer({ to: email, subject: subject[reset.locale], text: fillWording(body, reset.locale, reset) });
  }),

  handlePublic(routes.resetPassword, async (request, { email, code, newPassword }) => {
    await countAttempt(request.services, 'resetTry', request.address);
    const passwordHash = await hashPassword(newPassword);
    const reset = await tryResetCode(request.services, email, code);
    await writeAccount({ ...request, email }, (db) => ({
      async run() {
        if (!reset) throw wrongCode();
        await setPassword(db, reset.userId, passwordHash);
        // Another request may have used or replaced the code since it was tried.
        await db
          .deleteFrom('passwordResets')
          .where((where) => where.and(reset))
          .returning('userId')
          .executeTakeFirstOrThrow(wrongCode);
        await db.deleteFrom('signIns').where('userId', '=', reset.userId).execute();
      },
    }));
  }),
];

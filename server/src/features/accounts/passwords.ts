import { CODE_TRIES, Refusal, routes, fillWording, type Language } from '@backoffice/core';
import { asSystem } from '../../db/system';
import { handlePublic, handleSignedIn } from '../../http/handlers';
import { countAttempt } from '../../security/attempts';
import { isCode, makeCode } from '../../security/codes';
import { confirmPassword, hashPassword } from '../../security/passwords';
import type { Services } from '../../services';
import { daysAfter } from './expiry';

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

export const passwordHandlers = [
  handleSignedIn(routes.changePassword, async ({ services, caller }, { password, newPassword }) => {
    await confirmPassword(services, caller.userId, password);
    const passwordHash = await hashPassword(newPassword);
    await asSystem(services.database, async (db) => {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();
      // A reset may have ended this sign-in while the password was being checked.
      await db
        .selectFrom('signIns')
        .select('id')
        .where('id', '=', caller.signInId)
        .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
      await db.deleteFrom('signIns').where('userId', '=', caller.userId).where('id', '!=', caller.signInId).execute();
      await db.deleteFrom('passwordResets').where('userId', '=', caller.userId).execute();
    });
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

  handlePublic(routes.resetPassword, async ({ services, address }, { email, code, newPassword }) => {
    await countAttempt(services, 'resetTry', address);
    const passwordHash = await hashPassword(newPassword);
    const isReset = await asSystem(services.database, async (db) => {
      const reset = await db
        .updateTable('passwordResets')
        .set((column) => ({ wrongTries: column('wrongTries', '+', 1) }))
        .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
        .where('wrongTries', '<', CODE_TRIES)
        .where('expiresAt', '>', services.now())
        .returning(['userId', 'codeHash'])
        .executeTakeFirst();
      if (!reset || !isCode(services.keys, code, reset.codeHash)) return false;
      await db.updateTable('users').set({ passwordHash }).where('id', '=', reset.userId).execute();
      await db.deleteFrom('signIns').where('userId', '=', reset.userId).execute();
      await db.deleteFrom('passwordResets').where('userId', '=', reset.userId).execute();
      return true;
    });
    if (!isReset) throw new Refusal('wrong_reset_code', { field: 'code' });
  }),
];

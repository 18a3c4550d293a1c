import { Refusal, routes, type Tokens, type User } from '@backoffice/core';
import { refuseOn } from '../../db/errors';
import type { Db } from '../../db/query-builder';
import { asSystem } from '../../db/system';
import type { IncomingRequest } from '../../http/context';
import { handlePublic, handleSignedIn } from '../../http/handlers';
import { countAttempt } from '../../security/attempts';
import { hashPassword, isPassword } from '../../security/passwords';
import { readRefreshToken, signAccessToken, writeRefreshToken } from '../../security/tokens';
import type { Services } from '../../services';
import { deviceKindOf } from './devices';
import { daysBefore, IDLE_SIGN_IN_DAYS } from './expiry';
import { userColumns } from './users';
import { writeAccount } from './writes';

async function tokensFor(
  services: Services,
  db: Db,
  user: User,
  signIn: { id: string; generation: number },
  brandId?: string,
): Promise<Tokens> {
  let memberships = db
    .selectFrom('memberships')
    .select(['role', 'brandId'])
    .where('userId', '=', user.id)
    .where('status', '=', 'active');
  if (brandId) memberships = memberships.where('brandId', '=', brandId);
  const hint = await memberships.orderBy('role').limit(1).executeTakeFirst();
  return {
    accessToken: await signAccessToken(services, { userId: user.id, signInId: signIn.id }, hint),
    refreshToken: writeRefreshToken(services.keys, signIn.id, signIn.generation),
    user,
  };
}

async function startSignIn({ services, userAgent }: IncomingRequest, db: Db, user: User): Promise<Tokens> {
  const signIn = await db
    .insertInto('signIns')
    .values({
      userId: user.id,
      device: deviceKindOf(userAgent),
      createdAt: services.now(),
      refreshedAt: services.now(),
    })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  return tokensFor(services, db, user, signIn);
}

async function signIn(request: IncomingRequest, { email, password }: { email: string; password: string }) {
  const { services, address } = request;
  const account = await asSystem(services.database, (db) =>
    db.selectFrom('users').select(['id', 'passwordHash']).where('email', '=', email).executeTakeFirst(),
  );
  const isRight = await isPassword(services, `${email} ${address}`, password, account?.passwordHash, address);
  if (!account || !isRight) throw new Refusal('wrong_credentials');
  return asSystem(services.database, async (db) => {
    // The password may have been reset while it was being checked.
    const user = await db
      .selectFrom('users')
      .select(userColumns)
      .where((where) => where.and(account))
      .forShare()
      .executeTakeFirstOrThrow(() => new Refusal('wrong_credentials'));
    return startSignIn(request, db, user);
  });
}

export const signInHandlers = [
  handlePublic(routes.signUp, async (request, { name, email, password, locale }) => {
    const { services, address, language } = request;
    await countAttempt(services, 'signUp', address);
    const passwordHash = await hashPassword(password);
    const { tokens } = await writeAccount<{ id: string; tokens?: Tokens }>({ ...request, email }, (db) => ({
      async run() {
        const user = await db
          .insertInto('users')
          .values({ name, email, passwordHash, locale: locale ?? language, createdAt: services.now() })
          .returning(userColumns)
          .executeTakeFirstOrThrow()
          .catch(refuseOn('users_email_key', () => new Refusal('email_taken', { field: 'email' })));
        return { id: user.id, tokens: await startSignIn(request, db, user) };
      },
      replay: (id) => Promise.resolve({ id }),
    }));
    // A repeat gets its tokens as any sign-in does, so the key alone opens nothing.
    return tokens ?? signIn(request, { email, password });
  }),

  handlePublic(routes.signIn, signIn),

  handlePublic(routes.refreshTokens, async ({ services }, { refreshToken, brandId }) => {
    const { signInId, generation } = readRefreshToken(services.keys, refreshToken);
    const tokens = await asSystem(services.database, async (db) => {
      // The generation before the current one is let in too, so that a lost reply signs nobody out.
      const signIn = await db
        .updateTable('signIns')
        .set({ generation: generation + 1, refreshedAt: services.now() })
        .where('id', '=', signInId)
        .where('generation', 'in', [generation, generation + 1])
        .where('refreshedAt', '>', daysBefore(services.now(), IDLE_SIGN_IN_DAYS))
        .returning(['id', 'generation', 'userId'])
        .executeTakeFirst();
      if (!signIn) return void (await db.deleteFrom('signIns').where('id', '=', signInId).execute());
      const user = await db
        .selectFrom('users')
        .select(userColumns)
        .where('id', '=', signIn.userId)
        .executeTakeFirstOrThrow();
      return tokensFor(services, db, user, signIn, brandId);
    });
    if (!tokens) throw new Refusal('not_signed_in');
    return tokens;
  }),

  handleSignedIn(routes.signOut, (request, { everywhere }) => {
    const ended = everywhere ? { userId: request.caller.userId } : { id: request.caller.signInId };
    return writeAccount(request, (db) => ({
      async run() {
        await db
          .deleteFrom('signIns')
          .where((where) => where.and(ended))
          .execute();
      },
    }));
  }),
];

import { Refusal } from '@backoffice/core';
import { sql } from 'kysely';
import { asSystem, readAsSystem } from '../db/system';
import type { Services } from '../services';

export const attemptLimits = {
  wrongPassword: { limit: 10, minutes: 15 },
  // Everyone on a shop's Wi-Fi shares one address.
  failedSignIn: { limit: 100, minutes: 15 },
  signUp: { limit: 100, minutes: 60 },
  publicOrder: { limit: 30, minutes: 1 },
  resetMail: { limit: 5, minutes: 60 },
  resetTry: { limit: 100, minutes: 60 },
  invitationFrom: { limit: 50, minutes: 1440 },
  invitationTo: { limit: 5, minutes: 1440 },
  invitationAtAll: { limit: 1000, minutes: 1440 },
};
type Kind = keyof typeof attemptLimits;
export type Counter = [kind: Kind, who: string];

const keyOf = ({ keys }: Services, kind: Kind, who: string) => keys.digest('attempt', `${kind} ${who}`);
const tooMany = (kind: Kind) => new Refusal('too_many_requests', { details: attemptLimits[kind] });

/** Counts one attempt, in the database so that every server process shares the count. False past the limit. */
export async function takeAttempt(services: Services, kind: Kind, who: string): Promise<boolean> {
  const now = services.now();
  const resetsAt = new Date(Date.parse(now) + attemptLimits[kind].minutes * 60_000).toISOString();
  const { count } = await asSystem(services.database, (db) =>
    db
      .insertInto('attempts')
      .values({ key: keyOf(services, kind, who), count: 1, resetsAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when attempts.resets_at > ${now} then attempts.count + 1 else 1 end`,
          resetsAt: sql`case when attempts.resets_at > ${now} then attempts.resets_at else excluded.resets_at end`,
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow(),
  );
  return count <= attemptLimits[kind].limit;
}

/** Counts one attempt, and refuses past the limit. */
export async function countAttempt(services: Services, kind: Kind, who: string): Promise<void> {
  if (!(await takeAttempt(services, kind, who))) throw tooMany(kind);
}

export async function refuseIfSpent(services: Services, kind: Kind, who: string): Promise<void> {
  const spent = await readAsSystem(services.database, (db) =>
    db
      .selectFrom('attempts')
      .select('key')
      .where('key', '=', keyOf(services, kind, who))
      .where('count', '>=', attemptLimits[kind].limit)
      .where('resetsAt', '>', services.now())
      .executeTakeFirst(),
  );
  if (spent) throw tooMany(kind);
}

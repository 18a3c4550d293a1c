import type { Db } from './query-builder';

/**
 * Runs two steps without waiting between them, and answers as the second does. Locks are then held one round trip
 * less, which is worth about 6% of a busy store's sales. `first` must send its statement before it awaits anything.
 * One that it sent later would run behind the second step's, so that fails the transaction.
 */
export async function inOneTrip<Context extends { db: Db }, Result>(
  context: Context,
  first: (context: Context) => Promise<unknown>,
  second: (context: Context) => Promise<Result>,
): Promise<Result> {
  let isOvertaken = false;
  const db = context.db.withPlugin({
    transformQuery({ node }) {
      if (isOvertaken) throw new Error('The first step of inOneTrip sent a statement after an await');
      return node;
    },
    transformResult: ({ result }) => Promise.resolve(result),
  });
  const firstDone = first({ ...context, db });
  isOvertaken = true;
  // The second fails whenever the first does, and only the first says why.
  const [one, two] = await Promise.allSettled([firstDone, second(context)]);
  if (one.status === 'rejected') throw one.reason;
  if (two.status === 'rejected') throw two.reason;
  return two.value;
}

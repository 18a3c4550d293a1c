import { Cron } from 'croner';
import { eraseDueAccounts } from './features/accounts/erasure';
import { forgetExpired } from './features/accounts/expiry';
import { deleteUnusedPhotos } from './features/catalog/public-photos';
import type { Server } from './http/app';
import type { Services } from './services';

// Each is safe to run on several server processes at once.
const schedule: [pattern: string, job: (services: Services) => Promise<void> | undefined][] = [
  ['@hourly', forgetExpired],
  ['@hourly', eraseDueAccounts],
  ['@hourly', deleteUnusedPhotos],
  ['* * * * *', ({ database }) => database.maintain?.()],
];

/** Runs each job now, for a server that is seldom on for long, and then on schedule. Returns their stop. */
export function startJobs({ app, services }: Server): () => Promise<void> {
  let queue = Promise.resolve();
  const timers = schedule.map(([pattern, job]) => {
    const enqueue = () =>
      (queue = queue
        .then(() => job(services))
        .catch((error: unknown) => app.log.error({ stack: (error as Error).stack }, 'A job failed')));
    void enqueue();
    return new Cron(pattern, { protect: true }, enqueue);
  });
  return () => {
    for (const timer of timers) timer.stop();
    return queue;
  };
}

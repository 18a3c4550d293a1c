import { Cron } from 'croner';
import { eraseDueAccounts } from './features/accounts/erasure';
import { forgetExpired } from './features/accounts/expiry';
import { deleteUnusedPhotos } from './features/catalog/public-photos';
import type { Server } from './http/app';

/** Each job is safe to run on several server processes at once. Returns the function that stops them. */
export function startJobs({ app, services }: Server): () => void {
  const options = {
    protect: true,
    catch: (error: unknown) => app.log.error({ stack: (error as Error).stack }, 'A job failed'),
  };
  const hourly = new Cron('@hourly', options, async () => {
    await forgetExpired(services);
    await eraseDueAccounts(services);
    await deleteUnusedPhotos(services);
  });
  const upkeep = new Cron('*/5 * * * *', options, () => services.database.maintain?.());
  return () => [hourly, upkeep].forEach((job) => job.stop());
}

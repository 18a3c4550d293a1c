import { isOutOfRoom } from './errors';

export interface DiskWatch {
  /** Whether a query failed for lack of room. From then on the disk counts as full, until a trial write succeeds. */
  isCauseOf: (error: unknown) => boolean;
  hasRoom: () => Promise<boolean>;
}

/** Callers that arrive while `work` runs share its result. */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | undefined;
  return () => (running ??= work().finally(() => (running = undefined)));
}

export function watchDisk(tryWriting: () => Promise<unknown>): DiskWatch {
  let isFull = false;
  return {
    isCauseOf: (error) => isOutOfRoom(error) && (isFull = true),
    hasRoom: oneAtATime(async () => {
      isFull &&= await tryWriting().then(
        () => false,
        () => true,
      );
      return !isFull;
    }),
  };
}

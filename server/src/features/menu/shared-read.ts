interface Turn<Result> {
  result: Promise<Result>;
  hasStarted: boolean;
}

/**
 * Lets a crowd with one question take one place in the database's queue. Nobody joins a read that has already started,
 * since it could miss a change made before they asked: they share the next.
 */
export function sharedReader<Result>(): (question: object, read: () => Promise<Result>) => Promise<Result> {
  const latest = new Map<string, Turn<Result>>();
  return (question, read) => {
    const key = JSON.stringify(question);
    const earlier = latest.get(key);
    if (earlier && !earlier.hasStarted) return earlier.result;
    const turn: Turn<Result> = {
      hasStarted: false,
      result: Promise.allSettled([earlier?.result])
        .then(() => {
          turn.hasStarted = true;
          return read();
        })
        .finally(() => latest.get(key) === turn && latest.delete(key)),
    };
    latest.set(key, turn);
    return turn.result;
  };
}

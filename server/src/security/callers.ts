export interface Caller {
  userId: string;
  signInId: string;
}

export interface TillCaller {
  tillId: string;
  keyHash: string;
}

export const isTill = (caller: Caller | TillCaller): caller is TillCaller => 'tillId' in caller;

/** Whose limits and idempotency keys a request uses. A till's outlast its key. */
export const callerIdOf = (caller: Caller | TillCaller): string => (isTill(caller) ? caller.tillId : caller.userId);

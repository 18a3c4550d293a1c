import { Refusal, type BuiltInRole } from '@backoffice/core';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Services } from '../services';
import type { Caller, TillCaller } from './callers';
import { isSameDigest, type Keys } from './keys';
import { hashTillKey, noteTillUse, TILL_KEY_PREFIX, TILL_USE_STEP_MS } from './till-keys';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const MOST_REMEMBERED_TOKENS = 20_000;

const claims = z.object({ userId: z.uuid(), signInId: z.uuid() });

interface Verified {
  caller: Caller | TillCaller;
  expiresAt: number;
}

/** The role claim is a hint for the app. The server decides nothing by it. */
export function signAccessToken(
  { keys, now }: Services,
  caller: Caller,
  hint: { role: BuiltInRole; brandId: string } | undefined,
): Promise<string> {
  const issuedAt = Math.floor(Date.parse(now()) / 1000);
  return new SignJWT({ ...caller, role: hint?.role ?? null, brandId: hint?.brandId ?? null })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(caller.userId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_TOKEN_SECONDS)
    .sign(keys.accessTokens);
}

async function verify(services: Services, authorization: string): Promise<Verified> {
  const { keys, now } = services;
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';
  if (token.startsWith(TILL_KEY_PREFIX))
    return { caller: await noteTillUse(services, hashTillKey(token)), expiresAt: Date.parse(now()) + TILL_USE_STEP_MS };
  try {
    const { payload } = await jwtVerify(token, keys.accessTokens, {
      algorithms: ['HS256'],
      currentDate: new Date(now()),
    });
    return { caller: claims.parse(payload), expiresAt: z.number().parse(payload.exp) * 1000 };
  } catch {
    throw new Refusal('not_signed_in');
  }
}

/** Checks each token once. It only says who is calling: the guard reads the sign-in or till key on every request. */
export function accessTokenReader(services: Services): (authorization?: string) => Promise<Caller | TillCaller> {
  const known = new Map<string, Verified>();
  return async (authorization = '') => {
    const remembered = known.get(authorization);
    if (remembered && Date.parse(services.now()) < remembered.expiresAt) return remembered.caller;
    const verified = await verify(services, authorization);
    if (known.size >= MOST_REMEMBERED_TOKENS) known.clear();
    // The header could be padded with spaces to fill the memory.
    if (!authorization.includes('  ')) known.set(authorization, verified);
    return verified.caller;
  };
}

export const writeRefreshToken = (keys: Keys, signInId: string, generation: number): string =>
  `${signInId}.${generation}.${keys.digest('refresh', `${signInId}.${generation}`)}`;

export function readRefreshToken(keys: Keys, token: string): { signInId: string; generation: number } {
  const [signInId = '', generation = ''] = token.split('.');
  if (!isSameDigest(token, writeRefreshToken(keys, signInId, Number(generation)))) throw new Refusal('not_signed_in');
  return { signInId, generation: Number(generation) };
}

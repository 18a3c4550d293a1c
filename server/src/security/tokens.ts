import { Refusal, type Role } from '@backoffice/core';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Services } from '../services';
import { isSameDigest, type Keys } from './keys';

const ACCESS_TOKEN_SECONDS = 15 * 60;

const claims = z.object({ userId: z.uuid(), signInId: z.uuid() });
export type Caller = z.output<typeof claims>;

/** The role claim is a hint for the app. The server decides nothing by it. */
export function signAccessToken(
  { keys, now }: Services,
  caller: Caller,
  hint: { role: Role; brandId: string } | undefined,
): Promise<string> {
  const issuedAt = Math.floor(Date.parse(now()) / 1000);
  return new SignJWT({ ...caller, role: hint?.role ?? null, brandId: hint?.brandId ?? null })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(caller.userId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_TOKEN_SECONDS)
    .sign(keys.accessTokens);
}

export async function readAccessToken({ keys, now }: Services, authorization: string | undefined): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  try {
    const { payload } = await jwtVerify(token, keys.accessTokens, {
      algorithms: ['HS256'],
      requiredClaims: ['exp'],
      currentDate: new Date(now()),
    });
    return claims.parse(payload);
  } catch {
    throw new Refusal('not_signed_in');
  }
}

export const writeRefreshToken = (keys: Keys, signInId: string, generation: number): string =>
  `${signInId}.${generation}.${keys.digest('refresh', `${signInId}.${generation}`)}`;

export function readRefreshToken(keys: Keys, token: string): { signInId: string; generation: number } {
  const [signInId = '', generation = ''] = token.split('.');
  if (!isSameDigest(token, writeRefreshToken(keys, signInId, Number(generation)))) throw new Refusal('not_signed_in');
  return { signInId, generation: Number(generation) };
}

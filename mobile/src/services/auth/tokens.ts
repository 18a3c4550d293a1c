import { routes, type BuiltInRole, type Tokens } from '@backoffice/core';
import { jwtDecode } from 'jwt-decode';
import { isRefused, Refused } from '@/services/api/failures';
import { request } from '@/services/api/transport';
import { secretStorage } from '@/storage/device';
import { accessEvents } from './events';
import { currentMembership, useSession } from './session';

const REFRESH_TOKEN = 'refreshToken';

let accessToken: string | undefined;
let refreshing: Promise<string> | undefined;
/** Rises at each sign-out, so that a reply still on its way cannot sign the person back in. */
let signOuts = 0;

export const signOutCount = (): number => signOuts;

export const hasRefreshToken = async (): Promise<boolean> => (await secretStorage.getItem(REFRESH_TOKEN)) !== null;

export async function keepTokens(tokens: Tokens): Promise<void> {
  accessToken = tokens.accessToken;
  await secretStorage.setItem(REFRESH_TOKEN, tokens.refreshToken);
}

export async function forgetTokens(): Promise<void> {
  signOuts++;
  accessToken = refreshing = undefined;
  await secretStorage.removeItem(REFRESH_TOKEN);
}

const signedOut = () => new Refused(401, { code: 'not_signed_in', message: '' });

async function refresh(): Promise<string> {
  const before = signOuts;
  const refreshToken = await secretStorage.getItem(REFRESH_TOKEN);
  if (refreshToken === null) throw signedOut();
  const tokens = await request(routes.refreshTokens, { refreshToken, brandId: useSession.getState().brandId }).catch(
    (error: unknown) => {
      // Only a refusal ends the sign-in. An unreachable server does not.
      if (isRefused(error, 401) && before === signOuts) accessEvents.onSignInEnded();
      throw error;
    },
  );
  if (before !== signOuts) throw signedOut();
  await keepTokens(tokens);
  const shown = currentMembership();
  if (shown && jwtDecode<{ role: BuiltInRole | null }>(tokens.accessToken).role !== shown.role) accessEvents.onDoubt();
  return tokens.accessToken;
}

/** The access token in memory, or a new one if there is none or it is the one just refused. Callers share one refresh. */
export function usableAccessToken(refused?: string): Promise<string> {
  if (accessToken && accessToken !== refused) return Promise.resolve(accessToken);
  return (refreshing ??= refresh().finally(() => (refreshing = undefined)));
}

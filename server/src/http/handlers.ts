import type { Permission, Role, Route, RouteInput, RouteOutput } from '@backoffice/core';
import type { MemberContext, SignedInRequest, IncomingRequest } from './context';
import { asMember, checkSignIn, type Target } from './guard';
import { runOncePerKey } from './idempotency';

/** A route with its guard and its work. `role` picks the fields that the reply keeps. */
export interface Handler {
  route: Route;
  answer: (
    request: IncomingRequest & Partial<SignedInRequest>,
    input: object,
  ) => Promise<{ body: unknown; role?: Role }>;
}

type Reply<R extends Route> = R extends { serves: string } ? string | Buffer : RouteOutput<R>;
type IsRepeatable<R extends Route> = R extends { method: 'POST'; output: object } ? true : false;
/** A POST's result carries its record's id, for the idempotency key, even where the reply omits it. */
type Result<R extends Route> = IsRepeatable<R> extends true ? RouteOutput<R> & { id: string } : RouteOutput<R>;
type Run<R extends Route, Prepared> = (
  context: MemberContext,
  input: RouteInput<R>,
  prepared: Prepared,
) => Promise<Result<R>>;
type Replay<R extends Route> = (context: MemberContext, recordId: string) => Promise<Result<R>>;

interface Steps<R extends Route, Prepared> {
  /** Slow work such as hashing or resizing: after a first guard check, before the transaction. */
  prepare?: (request: SignedInRequest, input: RouteInput<R>) => Promise<Prepared>;
  run: Run<R, Prepared>;
  /** Reads the record afresh, for a repeat under an idempotency key. */
  replay?: Replay<R>;
  /** Slow work such as mail, after the commit. */
  finish?: (request: SignedInRequest, result: Result<R>) => Promise<RouteOutput<R>>;
}

type Work<R extends Route, Prepared> =
  IsRepeatable<R> extends true ? Steps<R, Prepared> & { replay: Replay<R> } : Steps<R, Prepared> | Run<R, Prepared>;

function targetOf(route: Route, { id, storeId, brandId }: { id?: string; storeId?: string; brandId?: string }): Target {
  if (route.record && id) return { kind: route.record, id };
  if (storeId) return { kind: 'stores', id: storeId, claimedBrandId: brandId };
  if (brandId) return { kind: 'brands', id: brandId };
  throw new Error(`${route.path} has no scope`);
}

/** A route that needs a permission: guard, one transaction, idempotency. */
export function handle<R extends Route & { access: Permission }, Prepared = undefined>(
  route: R,
  work: Work<R, Prepared>,
): Handler {
  const steps = (typeof work === 'function' ? { run: work } : work) as Steps<R, Prepared>;
  const lock = route.method === 'GET' ? 'none' : route.changesAccess ? 'exclusive' : 'shared';
  return {
    route,
    async answer(anyRequest, anyInput) {
      const [request, input] = [anyRequest as SignedInRequest, anyInput as RouteInput<R>];
      const guard = { permission: route.access, target: targetOf(route, anyInput) };
      if (steps.prepare) await asMember(request, { ...guard, lock: 'none' }, () => Promise.resolve());
      const prepared = (await steps.prepare?.(request, input)) as Prepared;
      const { result, role } = await asMember(request, { ...guard, lock }, async (context) => ({
        role: context.member.role,
        result: (await runOncePerKey(context, context.userId, request.keyedWrite, {
          run: () => steps.run(context, input, prepared) as Promise<{ id: string }>,
          replay: (recordId) => steps.replay?.(context, recordId) as Promise<{ id: string }>,
        })) as Result<R>,
      }));
      return { body: steps.finish ? await steps.finish(request, result) : result, role };
    },
  };
}

export function handleSignedIn<R extends Route & { access: 'signedIn' }>(
  route: R,
  work: (request: SignedInRequest, input: RouteInput<R>) => Promise<Reply<R>>,
): Handler {
  return {
    route,
    async answer(request, input) {
      await checkSignIn(request as SignedInRequest, route);
      return { body: await work(request as SignedInRequest, input as RouteInput<R>) };
    },
  };
}

export function handlePublic<R extends Route & { access: 'public' }>(
  route: R,
  work: (request: IncomingRequest, input: RouteInput<R>) => Promise<Reply<R>>,
): Handler {
  return { route, answer: async (request, input) => ({ body: await work(request, input as RouteInput<R>) }) };
}

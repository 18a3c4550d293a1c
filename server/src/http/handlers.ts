import type { Readable } from 'node:stream';
import { Refusal, type Permission, type Route, type RouteInput, type RouteOutput } from '@backoffice/core';
import { callerIdOf, isTill } from '../security/callers';
import type { IncomingRequest, MemberContext, MemberRequest, SignedInRequest } from './context';
import { asMember, checkCaller, requireRight, type Guard, type Target } from './guard';
import { runOncePerKey } from './idempotency';
import { checkExpected, type RecordReader } from './precondition';
import { replyShaperOf } from './replies';

/** A route with its guard and its work. */
export interface Handler {
  route: Route;
  /** Answers with the reply's body. A write gets `readRecord` if the record in its path can be read. */
  answer: (
    request: IncomingRequest & Partial<MemberRequest>,
    input: object,
    readRecord?: RecordReader,
  ) => Promise<unknown>;
  /** Runs a GET of one record inside another request's transaction. */
  read?: RecordReader;
}

type Reply<R extends Route> = R extends { serves: string } ? string | Buffer | Readable : RouteOutput<R>;
type Run<R extends Route, Prepared, Result> = (
  context: MemberContext,
  input: RouteInput<R>,
  prepared: Prepared,
) => Promise<Result>;

interface SlowSteps<R extends Route, Prepared> {
  /** Slow work such as hashing or resizing: after a first guard check, before the transaction. */
  prepare?: (request: MemberRequest, input: RouteInput<R>) => Promise<Prepared>;
  /** Slow work such as mail, after the commit. */
  finish?: (request: MemberRequest, result: Reply<R>) => Promise<Reply<R>>;
}

/** A POST whose result is a record. The result carries the record's id, even where the reply omits it. */
interface RecordSteps<R extends Route, Prepared> extends SlowSteps<R, Prepared> {
  run: Run<R, Prepared, Reply<R> & { id: string }>;
  /** Reads the record afresh, for a repeat under an idempotency key. */
  replay: (context: MemberContext, recordId: string) => Promise<Reply<R>>;
}

interface PlainSteps<R extends Route, Prepared> extends SlowSteps<R, Prepared> {
  run: Run<R, Prepared, Reply<R>>;
  replay?: RecordSteps<R, Prepared>['replay'];
}

type Work<R extends Route, Prepared> = [R['method'], RouteOutput<R>] extends ['POST', { id: string }]
  ? RecordSteps<R, Prepared>
  : PlainSteps<R, Prepared> | Run<R, Prepared, Reply<R>>;

function targetOf({ path, record, scopedBy }: Route, input: Partial<Record<string, string>>): Target {
  const { id, storeId, brandId } = input;
  const scopeId = scopedBy && input[scopedBy.field];
  if (scopeId) return { kind: scopedBy.record, id: scopeId };
  if (record && id) return { kind: record, id };
  if (storeId) return { kind: 'stores', id: storeId, claimedBrandId: brandId };
  if (brandId) return { kind: 'brands', id: brandId };
  throw new Error(`${path} has no scope`);
}

/** What the contract asks of a request. A reply that streams passes it to `asMember` again for each part. */
export const guardOf = (route: Route & { access: Permission }, input: object): Guard => ({
  permission: route.access,
  furtherRights: route.furtherRights?.(input as never).filter((right) => right !== false),
  target: targetOf(route, input),
  lock: route.method === 'GET' ? 'none' : route.changesAccess ? 'exclusive' : 'shared',
  openWhenShut: route.openWhenShut,
});

const bodyMakerOf = (route: Route): ReturnType<typeof replyShaperOf> =>
  route.serves ? (body) => body : replyShaperOf(route);

/** A route that needs a permission: guard, one transaction, idempotency, precondition. */
export function handle<R extends Route & { access: Permission }, Prepared = undefined>(
  route: R,
  work: Work<R, Prepared>,
): Handler {
  const steps = (typeof work === 'function' ? { run: work } : work) as PlainSteps<R, Prepared>;
  const bodyOf = bodyMakerOf(route);
  return {
    route,
    async read(context, id) {
      requireRight(context, route.access);
      return bodyOf(await steps.run(context, { id } as object as RouteInput<R>, undefined as Prepared), context);
    },
    async answer(anyRequest, anyInput, readRecord) {
      const [request, input] = [anyRequest as MemberRequest, anyInput as RouteInput<R>];
      const guard = guardOf(route, anyInput);
      if (steps.prepare) await asMember(request, { ...guard, lock: 'none' }, () => Promise.resolve());
      const prepared = (await steps.prepare?.(request, input)) as Prepared;
      const replay = steps.replay ?? (route.method === 'PATCH' ? readRecord : undefined);
      const { result, viewer } = await asMember(request, guard, async (context) => ({
        viewer: context,
        result: (await runOncePerKey({ ...context, callerId: callerIdOf(request.caller) }, request.keyedWrite, {
          async run(): Promise<unknown> {
            if (request.expected && readRecord)
              await checkExpected(context, { ...guard.target, read: readRecord }, request.expected, anyInput);
            return steps.run(context, input, prepared);
          },
          replay: replay && ((recordId) => replay(context, recordId)),
        })) as Reply<R>,
      }));
      return bodyOf(steps.finish ? await steps.finish(request, result) : result, viewer);
    },
  };
}

export function handlePublic<R extends Route & { access: 'public' }>(
  route: R,
  work: (request: IncomingRequest, input: RouteInput<R>) => Promise<Reply<R>>,
): Handler {
  const bodyOf = bodyMakerOf(route);
  return { route, answer: async (request, input) => bodyOf(await work(request, input as RouteInput<R>)) };
}

/** A route for any person who is signed in, and any till. */
export function handleAnyCaller<R extends Route & { access: 'signedIn' | 'till' }>(
  route: R,
  work: (request: MemberRequest, input: RouteInput<R>) => Promise<Reply<R>>,
): Handler {
  const bodyOf = bodyMakerOf(route);
  return {
    route,
    async answer(request, input) {
      await checkCaller(request as MemberRequest, route);
      return bodyOf(await work(request as MemberRequest, input as RouteInput<R>));
    },
  };
}

/** A route about a person's own account. */
export const handleSignedIn = <R extends Route & { access: 'signedIn' }>(
  route: R,
  work: (request: SignedInRequest, input: RouteInput<R>) => Promise<Reply<R>>,
): Handler => handleAnyCaller(route, (request, input) => work(fromPerson(request), input));

export function fromPerson(request: MemberRequest): SignedInRequest {
  if (isTill(request.caller)) throw new Refusal('forbidden');
  return request as SignedInRequest;
}

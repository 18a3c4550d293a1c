import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusiness, PASSWORD as password, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';
import { eraseDueAccounts } from '../accounts/erasure';

const server = await startTestServer();

const weights = { invite: 4, accept: 4, change: 4, remove: 2, transfer: 2, requestDeletion: 2 };
const kinds = ['decline', 'revoke', 'resend', 'withdrawDeletion', 'waitTwoWeeks', ...Object.keys(weights)];
const step = fc.record({
  kind: fc.constantFrom(...kinds.flatMap((kind) => Array(weights[kind] ?? 1).fill(kind))),
  actor: fc.nat(59),
  target: fc.nat(59),
  role: fc.constantFrom('owner', 'manager', 'staff', 'staff'),
  stores: fc.subarray([0, 1], { minLength: 1 }),
  stayAs: fc.constantFrom('owner', 'manager'),
});

// The rules below are docs/access.md said again, on purpose without core. `seat` is a person's membership.
const isActive = ({ seat }) => seat?.status === 'active';
const isInvited = ({ seat }) => seat?.status === 'invited';
const mayAct = (person) => isActive(person) && !person.isDeparting;
const isOwner = (person) => mayAct(person) && person.seat.role === 'owner';
const mayAnswer = (person) => isInvited(person) && !person.seat.hasExpired && !person.isDeparting;
const mayGive = (giver, { role, storeIds }) =>
  isOwner(giver) ||
  (mayAct(giver) &&
    giver.seat.role === 'manager' &&
    role === 'staff' &&
    storeIds.every((id) => giver.seat.storeIds.includes(id)));

const mayHireBack = (giver, person) => isOwner(giver) || person.departure !== 'removed';
const mayKeepInviting = (giver, person) => mayGive(giver, person.seat) && mayHireBack(giver, person);
const isKnownTo = (giver, { departure, seat }) =>
  !departure || isOwner(giver) || seat.role === 'owner' || seat.storeIds.some((id) => giver.seat.storeIds.includes(id));

const ladder = ['staff', 'manager', 'owner'];
const isMore = (grant, seat) =>
  seat.role !== 'owner' &&
  (ladder.indexOf(grant.role) > ladder.indexOf(seat.role) || grant.storeIds.some((id) => !seat.storeIds.includes(id)));

/** Each move gives its request, whether the rules allow it, and what it then changes. */
function movesOf({ people, brandId, allStores }, { actor, target, grant, stayAs }) {
  const id = target.seat?.id ?? brandId;
  const hasOwnerBeside = (person) => people.some((other) => other !== person && isOwner(other));
  const hasSeat = isActive(target) || isInvited(target);
  const end = () => (target.seat.status = 'removed');
  const offer = ({ id, code, role, storeIds }) => ({ id, code, role, storeIds, status: 'invited', inviter: actor });
  return {
    invite: {
      send: () => actor.attempt('invite', { brandId, email: target.email, ...grant, password }),
      allowed:
        mayGive(actor, grant) &&
        !isActive(target) &&
        !(isInvited(target) && !target.seat.hasExpired) &&
        mayHireBack(actor, target) &&
        isKnownTo(actor, target),
      apply: (reply) => (target.seat = offer({ ...reply, ...grant })),
    },
    resend: {
      send: () => actor.attempt('resendInvite', { id, password }),
      allowed: isInvited(target) && mayKeepInviting(actor, target),
      apply: ({ code }) => (target.seat = offer({ ...target.seat, code })),
    },
    revoke: {
      send: () => actor.attempt('revokeInvite', { id }),
      allowed: isInvited(target) && mayKeepInviting(actor, target),
      apply: end,
    },
    accept: {
      send: () => target.attempt('acceptInvite', { id, code: target.seat?.code ?? 'AAAA-AAAA-AAAA' }),
      allowed: mayAnswer(target),
      apply() {
        target.seat.status = 'active';
        target.departure = undefined;
      },
    },
    decline: {
      send: () => target.attempt('declineInvite', { id, code: target.seat?.code ?? 'AAAA' }),
      allowed: mayAnswer(target),
      apply: end,
    },
    change: {
      send: () => actor.attempt('updateMembership', { id, ...grant, password }),
      allowed:
        isOwner(actor) &&
        hasSeat &&
        !(isActive(target) && target.isDeparting && isMore(grant, target.seat)) &&
        (isInvited(target) ? mayGive(target.seat.inviter, grant) : grant.role === 'owner' || hasOwnerBeside(target)),
      apply: () => Object.assign(target.seat, grant),
    },
    remove: {
      send: () => actor.attempt('removeMembership', { id, password }),
      allowed: (actor === target ? mayAct(actor) : isOwner(actor) && hasSeat) && hasOwnerBeside(target),
      apply() {
        if (isActive(target)) target.departure = actor === target ? 'left' : 'removed';
        end();
      },
    },
    transfer: {
      send: () => actor.attempt('transferBrand', { id: brandId, membershipId: id, stayAs, password }),
      allowed: isOwner(actor) && mayAct(target) && actor !== target,
      apply() {
        Object.assign(target.seat, { role: 'owner', storeIds: [] });
        if (stayAs === 'manager') Object.assign(actor.seat, { role: 'manager', storeIds: allStores });
      },
    },
    requestDeletion: {
      send: () => actor.attempt('requestDeletion', {}),
      allowed:
        !actor.isDeparting && (!isActive(actor) || hasOwnerBeside(actor) || people.filter(isActive).length === 1),
      async apply() {
        actor.isDeparting = true;
        actor.tokens = await actor.call('signIn', { email: actor.email, password });
      },
    },
    withdrawDeletion: {
      send: () => target.attempt('withdrawDeletion', {}),
      allowed: true,
      apply: () => (target.isDeparting = false),
    },
  };
}

/** Invitations expire, and those who asked are erased. Newcomers take their places. */
async function waitTwoWeeks({ people }) {
  server.moveClock({ days: 14, minutes: 1 });
  await eraseDueAccounts(server.services);
  for (const [place, person] of people.entries()) {
    if (person.isDeparting) people[place] = await signUp(server);
    else await person.refresh();
    if (person.seat) person.seat.hasExpired = true;
  }
}

async function openBrand() {
  const { owner, manager, staff, brandId, storeA, storeB } = await createBusiness(server);
  const seat = (person, role, storeIds) =>
    Object.assign(person, { seat: { id: person.memberId, status: 'active', role, storeIds } });
  const members = [seat(owner, 'owner', []), seat(manager, 'manager', [storeA.id]), seat(staff, 'staff', [storeA.id])];
  const outsiders = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  return { brandId, people: [...members, ...outsiders], allStores: [storeA.id, storeB.id].toSorted() };
}

const byId = (seats) =>
  Object.fromEntries(seats.map(({ id, status, role, storeIds }) => [id, { status, role, storeIds }]));

function replay(log) {
  const seats = new Map();
  for (const { membershipId, action, before, after } of log.toReversed()) {
    if (before) expect(seats.get(membershipId), `before "${action}"`).toMatchObject(before);
    const status =
      { invited: 'invited', accepted: 'active', created: 'active' }[action] ?? seats.get(membershipId).status;
    if (after) seats.set(membershipId, { ...after, status });
    else seats.delete(membershipId);
  }
  return Object.fromEntries(seats);
}

async function checkBrand({ people, brandId }) {
  const held = await server.query(
    `select id, status, role, store_ids as "storeIds", awaits_deletion, user_id = (select owner_id from brands where id = $1) as holds_brand
    from memberships where brand_id = $1 and status <> 'removed'`,
    [brandId],
  );
  const given = people.filter((person) => isActive(person) || isInvited(person)).map(({ seat }) => seat);
  expect(byId(held), 'what people hold is what entitled people gave').toEqual(byId(given));

  const active = held.filter(({ status }) => status === 'active');
  expect(active.filter(({ holds_brand }) => holds_brand)).toMatchObject([{ role: 'owner' }]);
  const owner = people.find(isOwner);
  if (!owner) return expect(active, 'only the last member may be a departing owner').toHaveLength(1);
  const { items } = await owner.call('listAccessLog', { id: brandId, limit: 200 });
  expect(replay(items), 'the log replayed').toEqual(byId(held));
}

/** Mostly someone for whom the move makes sense, and every fourth time anyone. */
function choose(people, number, suits) {
  const suited = people.filter(suits);
  const among = number % 4 > 0 && suited.length > 0 ? suited : people;
  return among[Math.floor(number / 4) % among.length];
}
const suitsAsTarget = { accept: isInvited, decline: isInvited, revoke: isInvited, resend: isInvited };

test('random changes keep an owner, give nobody more than was theirs to give, and replay from the log', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 45 }), async (script) => {
      const brand = await openBrand();
      const { people, allStores } = brand;
      for (const { kind, role, stores, stayAs, ...numbers } of script) {
        if (kind === 'waitTwoWeeks') await waitTwoWeeks(brand);
        else {
          const actor = choose(people, numbers.actor, (person) => mayAct(person) && person.seat.role !== 'staff');
          const target = choose(
            people,
            numbers.target,
            suitsAsTarget[kind] ?? ((p) => isActive(p) !== (kind === 'invite')),
          );
          const grant = { role, storeIds: role === 'owner' ? [] : stores.map((place) => allStores[place]) };
          const { send, allowed, apply } = movesOf(brand, { actor, target, grant, stayAs })[kind];
          const { status, body } = await send();
          expect(status, `${kind}: ${JSON.stringify(body)}`).toBeOneOf(
            allowed ? [200, 201, 204] : [400, 403, 404, 409],
          );
          outcomes.add(`${kind} ${allowed}`);
          if (allowed) await apply(body);
        }
        for (const person of people.filter(isInvited))
          if (!mayKeepInviting(person.seat.inviter, person)) person.seat.status = 'removed';
        if (!people.some(isActive))
          return void expect(await server.query('select from brands where id = $1', [brand.brandId])).toEqual([]);
        await checkBrand(brand);
      }
    }),
    { seed: 20_270_106, numRuns: 12, endOnFailure: true },
  );
  // Every move was seen to pass and, but for a withdrawal, to be refused.
  expect(outcomes.size).toBe((kinds.length - 1) * 2 - 1);
}, 240_000);

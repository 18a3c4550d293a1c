import { randomInt, randomUUID } from 'node:crypto';
import { ApiClient } from '../../tools/api-client';

export const PASSWORD = 'correct horse battery';

export const newEmail = (name = 'someone') =>
  `${name.toLowerCase().replace(/\W/g, '')}-${randomUUID().slice(0, 8)}@example.com`;

/** Someone who is not signed in. Test servers trust this header, so each visitor has limits of their own. */
export const visitor = (server) =>
  new ApiClient(server.origin, { 'x-forwarded-for': `198.18.${randomInt(256)}.${randomInt(256)}` });

export async function signUp(server, name = 'Sam', email = newEmail(name)) {
  const person = visitor(server);
  person.tokens = await person.call('signUp', { name, email, password: PASSWORD });
  return Object.assign(person, person.tokens.user);
}

/** Invites a person to a built-in role or `{roleId}`, and they accept. Sets their `memberId`. */
export async function join(owner, person, brandId, role, storeIds = []) {
  const password = role === 'owner' ? PASSWORD : undefined;
  const { id, code } = await owner.call('invite', {
    brandId,
    email: person.email,
    ...(role.roleId ? role : { role }),
    storeIds,
    password,
  });
  await person.call('acceptInvite', { id, code });
  return Object.assign(person, { memberId: id });
}

/** A brand with stores A and B, its owner, and a manager and a staff member who have only A. */
export async function createBusiness(server, brandFields = {}) {
  const [owner, manager, staff] = await Promise.all(
    ['Olivia Owner', 'Marco Manager', 'Sofia Staff'].map((name) => signUp(server, name)),
  );
  const brand = await owner.call('createBrand', {
    name: 'Corner Café',
    currency: 'USD',
    timezone: 'UTC',
    ...brandFields,
  });
  const storeA = await owner.call('createStore', { brandId: brand.id, name: 'Airport', onlineOrdering: true });
  const storeB = await owner.call('createStore', { brandId: brand.id, name: 'Beach', onlineOrdering: true });
  owner.memberId = (await owner.call('getMe', {})).memberships[0].id;
  await join(owner, manager, brand.id, 'manager', [storeA.id]);
  await join(owner, staff, brand.id, 'staff', [storeA.id]);
  return { brand, brandId: brand.id, storeA, storeB, owner, manager, staff };
}

/** A new member of store A, in a named role of their own with these rights. Sets their `roleId`. */
export async function joinWithRights({ owner, brandId, storeA }, permissions, storeIds = [storeA.id]) {
  const { id: roleId } = await owner.call('createRole', {
    brandId,
    name: `Role ${randomUUID().slice(0, 8)}`,
    permissions,
  });
  return Object.assign(await join(owner, await signUp(owner), brandId, { roleId }, storeIds), { roleId });
}

/** A new till, and a client that calls with its key. */
export async function createTill({ owner, storeA }, fields = {}) {
  const till = await owner.call('createTill', { storeId: storeA.id, name: 'Front till', ...fields });
  return Object.assign(new ApiClient(owner.origin, { authorization: `Bearer ${till.key}` }), till);
}

/** For `toMatchObject` on the answer of `attempt`. */
export const refused = (status, code, field) => ({
  status,
  body: {
    error: {
      code,
      ...(field && { fields: { [field]: { asymmetricMatch: (message) => typeof message === 'string' } } }),
    },
  },
});

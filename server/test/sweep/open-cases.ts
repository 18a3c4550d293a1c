import { newEmail, PASSWORD, signUp } from '../support/people';
import { fieldsOf, newName } from './world';

const invitationFor = (place, { email }) => place.owner.call('invite', { ...fieldsOf.invitation(place), email });

/** Routes for anyone with an account: the status, and the input for a place and a person. */
export const signedInCases = {
  getMe: [200, () => ({})],
  updateMe: [200, () => ({ name: newName() })],
  signOut: [204, () => ({})],
  changePassword: [204, () => ({ password: PASSWORD, newPassword: 'another long password' })],
  requestDeletion: [204, () => ({})],
  withdrawDeletion: [204, () => ({})],
  listDevices: [200, () => ({})],
  revokeDevice: [204, async (_, person) => ({ id: (await person.call('listDevices', {})).items[0].id })],
  settleWrite: [200, () => ({ operationId: 'createOrder', key: newName() })],
  getOwnTill: [403, () => ({})],
  listBrands: [200, () => ({})],
  createBrand: [201, () => ({ name: newName(), currency: 'USD', timezone: 'UTC' })],
  acceptInvite: [200, (place, person) => invitationFor(place, person).then(({ id, code }) => ({ id, code }))],
  declineInvite: [204, (place, person) => invitationFor(place, person).then(({ id }) => ({ id }))],
};

/** Routes that answer everyone alike. */
export const publicCases = {
  getHealth: [200, () => ({})],
  getOpenApi: [200, () => ({})],
  signUp: [201, () => ({ name: 'Sam', email: newEmail(), password: PASSWORD })],
  signIn: [200, ({ worker }) => ({ email: worker.email, password: PASSWORD })],
  refreshTokens: [200, async ({ server }) => ({ refreshToken: (await signUp(server)).tokens?.refreshToken })],
  settleAccountWrite: [200, () => ({ operationId: 'signUp', email: newEmail(), key: newName() })],
  forgotPassword: [204, () => ({ email: newEmail() })],
  resetPassword: [403, () => ({ email: newEmail(), code: 'ABCD-EFGH-JKMN', newPassword: PASSWORD })],
  getPhoto: [200, ({ photoUrl }) => ({ id: photoUrl.split('/').at(-1) })],
  getMenu: [200, ({ store }) => ({ slug: store.publicSlug })],
  settleOnlineOrder: [200, ({ store }) => ({ slug: store.publicSlug, key: newName() })],
  placeOnlineOrder: [
    201,
    ({ store, product }) => ({
      slug: store.publicSlug,
      name: 'Sam',
      email: newEmail(),
      lines: [{ productId: product.id, qty: 1 }],
    }),
  ],
};

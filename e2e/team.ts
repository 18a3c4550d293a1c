import { enterStore, see, tap } from './app';

/** Signs an owner in to Corner Café and opens Team. */
export async function openTeam(page, owner) {
  await enterStore(page, owner, 'All stores');
  await tap(page, 'Team', 'tab');
}

export async function openMember(page, name) {
  await tap(page, new RegExp(name));
  await see(page, 'Member');
}

export async function toggleStore(page, store) {
  await tap(page, /^Stores:/);
  await tap(page, store, 'checkbox');
  await tap(page, 'Done');
}

/** Fills the form in, and leaves it unsaved. */
export async function changeGrant(page, { role, store }) {
  await tap(page, 'Change role or stores');
  if (role) await tap(page, role, 'radio');
  if (store) await toggleStore(page, store);
}

import type { Me, MyMembership } from '@backoffice/core';
import { create } from 'zustand';
import { rightsKey } from './session';

export interface ChangedAccess {
  before: MyMembership;
  /** Absent if the membership has ended. */
  after?: MyMembership;
}

export function changesBetween(before: Me | undefined, after: Me): ChangedAccess[] {
  return (before?.memberships ?? [])
    .map((membership) => ({ before: membership, after: after.memberships.find(({ id }) => id === membership.id) }))
    .filter((change) => !change.after || rightsKey(change.before) !== rightsKey(change.after));
}

/** What the person has yet to be told. */
export const useAccessNews = create<{ changes: ChangedAccess[]; signInEnded: boolean }>(() => ({
  changes: [],
  signInEnded: false,
}));

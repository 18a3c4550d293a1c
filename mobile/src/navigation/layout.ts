import { can, reachOf, type Role } from '@backoffice/core';
import { currentMembership, type Session } from '@/services/auth/session';
import type { ScreenEntry } from './screen-table';
import { screens, type ScreenName } from './screens';

export type TabName = 'Home' | 'Orders' | 'Shifts' | 'Inventory' | 'Team' | 'Customers' | 'Settings';

/** The screens that exist for a session. */
export interface Layout {
  first: ScreenName | 'Tabs';
  tabs: TabName[];
  stack: ScreenName[];
}

const screensWhere = (isOpen: (access: ScreenEntry['access']) => boolean) =>
  (Object.keys(screens) as ScreenName[]).filter((name) => isOpen(screens[name].access));

const tabsOf = (role: Role): TabName[] =>
  reachOf(role, 'shifts.read') === 'self'
    ? ['Home', 'Shifts', 'Inventory', 'Customers', 'Settings']
    : ['Home', 'Orders', 'Inventory', 'Team', 'Settings'];

const only = (first: ScreenName, level: ScreenEntry['access']): Layout => ({
  first,
  tabs: [],
  stack: screensWhere((access) => access === level),
});

export function layoutFor(session: Session): Layout {
  const membership = currentMembership(session);
  if (!session.me) return only('SignIn', 'signedOut');
  if (session.me.user.deletionRequestedAt) return only('DeletionPending', 'awaitingDeletion');
  if (session.invite) return only('AcceptInvite', 'invited');
  if (!membership) return only('BrandPicker', 'signedIn');

  const permitted = screensWhere((access) => {
    if (access === 'signedOut' || access === 'invited' || access === 'awaitingDeletion') return false;
    return access === 'signedIn' || can(membership.role, access);
  });
  if (session.storeId === undefined) return { first: 'StorePicker', tabs: [], stack: permitted };
  const tabs = tabsOf(membership.role).filter((tab) => permitted.includes(tab));
  return { first: 'Tabs', tabs, stack: permitted.filter((name) => !tabs.some((tab) => tab === name)) };
}

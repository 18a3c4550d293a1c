import { Access } from '@backoffice/core';
import { currentMembership, isAccepted, type Session } from '@/services/auth/session';
import type { Layout, ScreenEntry, ScreenName, SomeScreens, TabName } from './screen-table';

const screensWhere = (screens: SomeScreens, isOpen: (access: ScreenEntry['access']) => boolean) =>
  Object.entries(screens).flatMap(([name, { access }]) => (isOpen(access) ? [name as ScreenName] : []));

const MIDDLE_TABS = 3;
const middleTabsByUse: TabName[] = ['Orders', 'Inventory', 'Team', 'Reports', 'Customers', 'Shifts'];
const tabOrder: TabName[] = ['Home', 'Orders', 'Shifts', 'Inventory', 'Team', 'Reports', 'Customers', 'Settings'];

/** Home and Settings, around the most used of the areas that the person can open. */
function tabsAmong(permitted: ScreenName[]): TabName[] {
  const leftOut = middleTabsByUse.filter((tab) => permitted.includes(tab)).slice(MIDDLE_TABS);
  return tabOrder.filter((tab) => permitted.includes(tab) && !leftOut.includes(tab));
}

export function layoutFor(session: Session, screens: SomeScreens): Layout {
  const only = (first: ScreenName, level: ScreenEntry['access']): Layout => ({
    first,
    tabs: [],
    stack: screensWhere(screens, (access) => access === level),
  });
  const membership = currentMembership(session);
  if (!session.me) return only('SignIn', 'signedOut');
  if (session.me.user.deletionRequestedAt) return only('DeletionPending', 'awaitingDeletion');
  if (session.invite && !isAccepted(session.invite.id, session.me)) return only('AcceptInvite', 'invited');
  if (!membership) return only('BrandPicker', 'signedIn');

  const rights = new Access(membership.grants);
  const permitted = screensWhere(screens, (access) => {
    if (access === 'signedOut' || access === 'invited' || access === 'awaitingDeletion') return false;
    return access === 'signedIn' || rights.can(access, session.storeId);
  });
  if (session.storeId === undefined) return { first: 'StorePicker', tabs: [], stack: permitted };
  const tabs = tabsAmong(permitted);
  return { first: 'Tabs', tabs, stack: permitted.filter((name) => !tabs.some((tab) => tab === name)) };
}

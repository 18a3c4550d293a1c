import type { Permission } from '@backoffice/core';
import type { ComponentType } from 'react';

export interface ScreenEntry {
  component: ComponentType;
  /** A screen whose access the person lacks is not registered, so nothing can reach it. */
  access: 'signedOut' | 'signedIn' | 'invited' | 'awaitingDeletion' | Permission;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;

/** Each screen's parameters. `screens.ts` adds those of every area, so that naming a screen imports none. */
export interface ScreenParams {
  SignIn: undefined;
}
export type ScreenName = keyof ScreenParams;
export type SomeScreens = Partial<ScreenTable<ScreenParams>>;

export type TabName = 'Home' | 'Orders' | 'Shifts' | 'Inventory' | 'Team' | 'Reports' | 'Customers' | 'Settings';

/** The screens that exist for a session. */
export interface Layout {
  first: ScreenName | 'Tabs';
  tabs: TabName[];
  stack: ScreenName[];
}

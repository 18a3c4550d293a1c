import type { Permission } from '@backoffice/core';
import type { ComponentType } from 'react';

export interface ScreenEntry {
  component: ComponentType;
  /** A screen whose access the person lacks is not registered, so nothing can reach it. */
  access: 'signedOut' | 'signedIn' | 'invited' | 'awaitingDeletion' | Permission;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;

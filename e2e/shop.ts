import { expect, test as base } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { tap } from './app';

/** Gives each test a brand of its own, with stores Airport and Beach and a person in each role. */
export const test = base.extend({
  business: async ({ baseURL }, use) => use(await createBusiness({ origin: baseURL })),
});

/** The buttons in view whose text matches, such as a list's rows. */
export const rows = (page, name) => page.getByRole('button', { name });

export const seeFigure = (page, text) => expect(page.getByRole('group', { name: text, exact: true })).toBeVisible();

export async function choose(page, field, option) {
  await tap(page, field);
  await tap(page, option, 'radio');
}

export const pricedOptions = (deltas) =>
  Object.entries(deltas).map(([name, priceDeltaMinor]) => ({ name, priceDeltaMinor }));

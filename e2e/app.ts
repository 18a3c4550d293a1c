import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { root } from '../scripts/run.mjs';
import { PASSWORD } from '../server/test/support/people';

const DOUBLE_TAP_MS = 400;
let lastTapAt = 0;

/** No sooner after the last tap than a person would, since the app takes two quick ones for one. */
export async function paced(tapping) {
  await sleep(Math.max(0, lastTapAt + DOUBLE_TAP_MS - Date.now()));
  await tapping();
  lastTapAt = Date.now();
}

export const tapControl = (control) => paced(() => control.click());

export const tap = (page, name, role = 'button') =>
  tapControl(page.getByRole(role, { name, exact: typeof name === 'string' }).last());
export const fill = (page, label, text) => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
export const see = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
export const tabsOf = (page) =>
  page.getByRole('tab').evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel.split(',')[0]));
export const storageOf = (page) => page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));

export async function signUp(page, name, email) {
  await tap(page, 'Sign up');
  await fill(page, 'Name', name);
  await fill(page, 'Email', email);
  await fill(page, 'Password', PASSWORD);
  await tap(page, 'Sign up');
}

export async function signIn(page, email, password = PASSWORD) {
  await page.goto('/app/');
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
  await tap(page, 'Sign in');
}

/** Signs in and goes to Home. Someone with several stores has to name one. */
export async function enterStore(page, person, store) {
  await signIn(page, person.email);
  await tap(page, /Corner Café/);
  if (store) await tap(page, new RegExp(`^${store}`));
}

/** What the operator's command gives. */
export function resetCodeFor(email) {
  const output = execFileSync('node', ['dist/backoffice.js', 'reset-password', email], {
    cwd: root,
    env: { ...process.env, DATA_DIR: process.env.E2E_DATA_DIR, DATABASE_URL: '' },
    encoding: 'utf8',
  });
  return /\w{4}-\w{4}-\w{4}/.exec(output.replace(email, ''))[0];
}

/** Fails on any finding of axe at one of the given impacts. */
export async function expectAccessible(page, impacts = ['serious', 'critical']) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  const findings = violations
    .filter(({ impact }) => impacts.includes(impact))
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html, failureSummary }) => ({ html, failureSummary })) }));
  expect(findings).toEqual([]);
}

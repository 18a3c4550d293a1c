import { expect, test } from '@playwright/test';
import { addDays, weekOf } from '../core/src';
import { createBusiness, join, signUp } from '../server/test/support/people';
import { enterStore, expectAccessible, fill, see, tap } from './app';

// The browser is 13 or 14 hours ahead of the brand, so for most of the day it is on another date.
test.use({ timezoneId: 'Asia/Tokyo' });
const brand = { timezone: 'America/Bogota' };

const today = () => new Date().toLocaleDateString('en-CA', { timeZone: brand.timezone });
const at = (time, day = today()) => new Date(`${day}T${time}:00-05:00`).toISOString();
const schedule = ({ owner, storeA }, { memberId }, start, end, store = storeA) =>
  owner.call('createShift', { storeId: store.id, memberId, start, end });
const shiftsOf = async ({ owner, brandId }) => (await owner.call('listShifts', { brandId })).items;

async function openShifts(page, person, store) {
  await enterStore(page, person, store);
  await tap(page, 'Shifts');
}

async function saveTimes(page, start, end) {
  await fill(page, 'Start', start);
  await fill(page, 'End', end);
  await tap(page, 'Save');
}

test('Acceptance 6: a shift from 16:00 to 20:00 is refused for overlapping one from 09:00 to 17:00', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL }, brand);
  await schedule(business, business.staff, at('09:00'), at('17:00'));
  await openShifts(page, business.manager);
  await see(page, /9:00\sAM – 5:00\sPM/);
  await expectAccessible(page);

  await tap(page, 'New shift');
  await tap(page, /^Team member:/);
  await tap(page, 'Sofia Staff', 'radio');
  await saveTimes(page, '16:00', '20:00');
  await see(page, 'This overlaps another shift of the same member');
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('16:00');
  await expectAccessible(page);
  expect(await shiftsOf(business)).toHaveLength(1);

  await saveTimes(page, '17:00', '20:00');
  await see(page, '11 h scheduled');
});

test('under All stores, an overnight shift is created, edited and deleted in the brand’s timezone', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL }, brand);
  await openShifts(page, business.owner, 'All stores');
  await tap(page, 'Next week');
  await tap(page, /^Add a shift on Sunday/);
  const sunday = await page.getByLabel('Day', { exact: true }).inputValue();
  await tap(page, /^Store:/);
  await tap(page, 'Airport', 'radio');
  await tap(page, /^Team member:/);
  await tap(page, 'Sofia Staff', 'radio');
  await fill(page, 'Note', 'Bring the keys');

  await saveTimes(page, '13:00', '05:01');
  await see(page, 'A shift can be at most 16 hours long');
  await saveTimes(page, '13:00', '13:00');
  await see(page, 'A shift’s end must be after its start');
  await saveTimes(page, '22:00', '06:00');
  const card = page.getByRole('button', { name: /Sofia Staff \d+:/ });
  await expect(card).toContainText(/10:00\sPM – 6:00\sAM · 8 h.*Bring the keys.*Airport.*Ends the next day/);
  expect(await shiftsOf(business)).toMatchObject([{ start: at('22:00', sunday) }]);

  await card.click();
  await fill(page, 'Day', '2130-06-07');
  await saveTimes(page, '14:00', '06:00');
  await see(page, 'Jun 5 – Jun 11, 2130');
  await see(page, '16 h scheduled');
  await card.click();
  await tap(page, 'Delete shift');
  await tap(page, 'Delete');
  await see(page, /^0 h scheduled/);
  expect(await shiftsOf(business)).toEqual([]);
});

test('staff see their own shifts, in each of their stores, and cannot change them', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL }, brand);
  const { owner, brandId, storeA, storeB } = business;
  const bea = await join(owner, await signUp({ origin: baseURL }, 'Bea Both'), brandId, 'staff', [
    storeA.id,
    storeB.id,
  ]);
  await schedule(business, bea, at('06:00'), at('10:00'));
  await schedule(business, bea, at('18:00'), at('21:30'), storeB);
  await schedule(business, business.staff, at('11:00'), at('15:00'));
  await enterStore(page, bea, 'Airport');
  await see(page, 'Next shift');
  await expectAccessible(page);

  await tap(page, 'Shifts', 'tab');
  await see(page, '7.5 h scheduled');
  await see(page, /^6:00\sAM – 10:00\sAM/);
  await see(page, /^6:00\sPM – 9:30\sPM/);
  await expect(page.getByText(/Sofia|11:00/)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /shift|6:00/i })).toHaveCount(0);
  await expectAccessible(page);
});

test('a crowded day is listed to its end', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL }, brand);
  const quarter = (index) => new Date(Date.parse(at('00:00')) + index * 900_000).toISOString();
  for (let index = 0; index < 60; index++) await schedule(business, business.staff, quarter(index), quarter(index + 1));
  await openShifts(page, business.manager);
  await see(page, 'Sofia Staff');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(/2:45\sPM – 3:00\sPM/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await see(page, '15 h scheduled');
});

test('a manager sees twelve people’s week without scrolling, and copies it in three taps', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL }, brand);
  const { owner, manager, staff, brandId, storeA } = business;
  const people = [manager, staff];
  for (const name of 'Ada Abbott,Bruno Becker,Carmen Castro,Dev Dubois,Elif Eriksen,Farid Fuentes,Grace García,Hugo Haddad,Inés Ivanov,María de los Ángeles Fernández'.split(
    ',',
  ))
    people.push(await join(owner, await signUp({ origin: baseURL }, name), brandId, 'staff', [storeA.id]));
  const hours = [
    ['07:00', '15:00'],
    ['10:30', '18:30'],
    ['14:00', '22:30'],
    ['18:00', '23:00'],
  ];
  for (const [index, person] of people.entries())
    for (let worked = 0; worked < 5; worked++) {
      const day = addDays(weekOf(today()), (index + worked) % 7);
      await schedule(business, person, ...hours[index % 4].map((time) => at(time, day)));
    }
  const nextTuesday = addDays(weekOf(today()), 8);
  await schedule(business, staff, at('12:00', nextTuesday), at('13:00', nextTuesday));

  await openShifts(page, manager);
  const gridRows = page.getByRole('button', { name: /^[^·]+ h$/ });
  await expect(gridRows).toHaveCount(12);
  await expect(gridRows.last()).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await tap(page, 'Copy week');
  await tap(page, 'Copy shifts');
  await see(page, '59 shifts copied · 1 skipped');
  await see(page, 'Sofia Staff (Tue): already has a shift then');
  await expect(gridRows).toHaveCount(12);

  await tap(page, 'Sofia Staff 33 h');
  await tap(page, /^Tuesday/);
  await saveTimes(page, '12:00', '16:00');
  await expect(page.getByRole('button', { name: 'Sofia Staff 36 h' })).toBeVisible();
});

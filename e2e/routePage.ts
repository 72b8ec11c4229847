import type { Page } from '@playwright/test';
import { ok, type TestDistrict } from '@porchlight/dev/testing';
import { button, expect, signIn } from './fixtures';

const DEGREES_A_MILE = 0.014473;

/** A point on one straight road, so that the shortest order is plain to see. */
export const milesNorth = (miles: number) => ({ lat: 38 + miles * DEGREES_A_MILE, lng: -121 });

export const visitAt = (
  district: TestDistrict,
  firstName: string,
  miles: number | null,
  student = {},
  fields = {},
) =>
  district.assign({
    student: {
      firstName,
      lastName: 'Example',
      ...(miles !== null && milesNorth(miles)),
      ...student,
    },
    ...fields,
  });

export const visitsAt = (district: TestDistrict, miles: Record<string, number | null>) =>
  Promise.all(Object.entries(miles).map(([name, distance]) => visitAt(district, name, distance)));

export async function openRoute(page: Page, login, route: { id: string }) {
  await signIn(page, login);
  await page.goto(`/routes/${route.id}`);
  await expect(page.getByRole('heading', { name: /^Total / })).toBeVisible();
}

export async function standAt(page: Page, { lat, lng }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
}

export const stopCards = (page: Page) => page.getByRole('group', { name: /^Stop \d/ });
export const stopCard = (page: Page, name: string) => stopCards(page).filter({ hasText: name });
export const nextStop = (page: Page) => page.getByRole('group', { name: 'Next stop' });
export const pins = (page: Page) => page.getByRole('button', { name: /^Stops? \d/ });

export const expectOrder = (page: Page, names: string[]) =>
  expect(stopCards(page)).toHaveText(names.map((name) => new RegExp(name)));

export async function chooseForStop(page: Page, name: string, action: string) {
  await stopCard(page, name).getByRole('button', { name: /^More/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

export async function addStops(page: Page, names: string[]) {
  await button(page, 'Add stops').click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, /^Add \d+ stops?$/).click();
}

export async function chooseCsv(page: Page, text: string) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Choose (a CSV file|another)$/).click();
  await (
    await choosing
  ).setFiles({ name: 'visits.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

export const routeOnServer = ({ advocate }: TestDistrict, { id }) =>
  ok(advocate.get(`/routes/${id}`));

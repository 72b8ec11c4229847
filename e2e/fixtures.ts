import { test as base, expect, type Page } from '@playwright/test';
import { startProduction, type Production, type TestDistrict } from '@porchlight/dev/testing';

interface Login {
  email: string;
  password: string;
}

type Demo = Record<'coordinator' | 'advocate' | 'newAdvocate', Login>;

export const test = base.extend<{ district: TestDistrict }, { production: Production; demo: Demo }>(
  {
    production: [
      async ({}, provide) => {
        const production = await startProduction();
        await provide(production);
        await production.stop();
      },
      { scope: 'worker' },
    ],
    /** Shared by a worker's tests, so only for looking at. */
    demo: [
      async ({ production }, provide) => provide(await production.seedDemo()),
      { scope: 'worker' },
    ],
    district: async ({ production }, provide) => provide(await production.addDistrict()),
    baseURL: ({ production }, provide) => provide(production.url),
    async page({ page }, provide) {
      const crashes: string[] = [];
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await provide(page);
      expect(crashes).toEqual([]);
    },
  },
);

/** Pages under the top one stay in the document, so look only at what can be seen. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const input = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const serverFault = (message = 'Something went wrong. Try again.') => ({
  status: 500,
  json: { error: { code: 'internal', message } },
});

/** The server does the work, and the page never hears that it did. */
export const loseNextReply = (page: Page, path: string) =>
  page.route(`**/api${path}`, (route) => route.fetch().then(() => route.fulfill({ status: 502 })), {
    times: 1,
  });

export async function signIn(page: Page, { email, password }: Login) {
  await page.goto('/');
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

export { expect };

import type { Page } from '@playwright/test';
import { filledIn, PAGE_TOUR } from '@porchlight/dev/testing/pageTour';
import { tourValues } from '@porchlight/dev/testing/tourValues';
import {
  expectAccessible,
  expectLargeTextToFit,
  setTextSize,
  wordsThatDoNotFit,
} from './accessibility';
import { button, expect, openTab, serverFault, shown, signIn, test } from './fixtures';
import { SMALL_PHONE, TABLET } from './viewports';

test.describe.configure({ mode: 'parallel', timeout: 400_000 });
// Requests that pass through a service worker cannot be held back or failed.
test.use({ serviceWorkers: 'block' });

/** Each of the role's pages, with what it shows once it has loaded. */
async function tour(page: Page, serverUrl: string, role: string) {
  const values = await tourValues(serverUrl);
  return PAGE_TOUR[role].map(([, path, words]) => ({
    path: `/${filledIn(path, values)}`,
    content: page.getByText(filledIn(words, values)).filter({ visible: true }),
  }));
}

for (const [device, viewport] of Object.entries({ phone: SMALL_PHONE, tablet: TABLET })) {
  for (const role of Object.keys(PAGE_TOUR)) {
    test(`every ${role} page is accessible on a ${device}`, async ({ page, demo, baseURL }) => {
      await page.setViewportSize(viewport);
      if (demo[role]) await signIn(page, demo[role]);
      for (const { path, content } of await tour(page, baseURL, role)) {
        await page.goto(path);
        await expect(content.first(), path).toBeVisible();
        await expectAccessible(page);
        await expectLargeTextToFit(page);
      }
    });
  }
}

for (const role of ['advocate', 'coordinator']) {
  test(`every ${role} page shows its content, or that it is loading, failed or offline`, async ({
    page,
    demo,
    baseURL,
  }) => {
    const spinner = page.getByRole('progressbar', { name: 'Loading' });
    const retry = button(page, 'Try again');
    const title = page.getByRole('heading', { level: 1 });
    let reply: Promise<'fail' | 'drop'>;
    await signIn(page, demo[role]);
    const pages = await tour(page, baseURL, role);
    await openTab(page, 'Profile');
    await expect(shown(page, 'Up to date')).toBeVisible();
    await page.route('**/api/**', async (route) =>
      (await reply) === 'fail' ? route.fulfill(serverFault()) : route.abort(),
    );

    for (const { path, content } of pages) {
      let answer: (how: 'fail') => void;
      reply = new Promise((resolve) => (answer = resolve));
      await page.goto(path);
      await expect(title, `${path}, loading`).toBeVisible();
      await expect(content.or(spinner).first(), `${path}, loading`).toBeVisible();

      answer('fail');
      await expect(spinner, `${path}, failed`).toHaveCount(0);
      await expect(content.or(retry).first(), `${path}, failed`).toBeVisible();

      reply = Promise.resolve('drop');
      await page.reload();
      await expect(page.getByRole('status').getByText(/^Offline\./), path).toBeVisible();
      await expect(spinner, `${path}, offline`).toHaveCount(0);
      await expect(content.or(retry).first(), `${path}, offline`).toBeVisible();
    }
  });
}

test('large text fits on each tab of a phone 320 points wide', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, demo.coordinator);
  for (const tab of ['Assignments', 'Students', 'Routes', 'Team', 'Profile']) {
    await openTab(page, tab);
    await expect(page.getByRole('heading', { name: tab, level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expectLargeTextToFit(page);
  }
});

test('the check of large text notices words that are cut off or broken', async ({ page }) => {
  await page.setContent(`
    <input aria-label="Field" style="width: 15rem">
    <p style="width: 100px; overflow: hidden">Sideways</p>
    <p style="height: 24px; overflow: hidden">Downward</p>
    <p style="width: 100px; overflow-wrap: break-word">Squeezed</p>
    <p style="width: 100px; overflow: auto">Scrolling</p>`);
  expect(await page.evaluate(wordsThatDoNotFit)).toEqual([]);
  await setTextSize(page, 200);
  expect(await page.evaluate(wordsThatDoNotFit)).toEqual([
    'Cut off: Field',
    'Cut off: Sideways',
    'Cut off: Downward',
    'Broken: Squeezed',
  ]);
});

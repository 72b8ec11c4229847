// Rows are refilled as they scroll, so these check that each still shows, and opens, its own child.
import type { Locator, Page } from '@playwright/test';
import { ok } from '@porchlight/dev/testing';
import { seedCaseload } from '@porchlight/dev/testing/caseload';
import { withContextFor } from '@porchlight/dev/testing/sideContext';
import { studentName } from '@porchlight/domain';
import { expectAccessible } from './accessibility';
import { chip } from './assignmentList';
import { button, expect, serverFault, signIn, test } from './fixtures';
import { PHONE, TABLET } from './viewports';

const COUNT = 200;

const rowAt = (page: Page, index: number) => page.locator(`[data-index="${index}"]`);

// Not a locator, which finds rows and measures them in two steps. Rows come and go between those.
const drawnRows = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[data-index]')].map((row) => {
      const { top, bottom } = row.getBoundingClientRect();
      return { index: Number(row.dataset.index), text: row.textContent, top, bottom };
    }),
  );

const downTheScreen = (rows) => rows.toSorted((a, b) => a.top - b.top);

const wheelDownTo = (end: Locator) =>
  expect(async () => {
    await end.page().mouse.wheel(0, 9000);
    await expect(end).toBeInViewport({ timeout: 500 });
  }).toPass();

async function openLongList({ page, production, district }, viewport) {
  await withContextFor(production.env, (context) =>
    seedCaseload(context, district, { count: COUNT }),
  );
  const { items } = await ok(district.advocate.get(`/assignments?sort=status&limit=${COUNT}`));
  await page.setViewportSize(viewport);
  await signIn(page, district.advocate);
  await page.goto('/?type=all');
  await chip(page, 'Assigned', COUNT).waitFor();
  return items;
}

for (const [layout, viewport] of Object.entries({ cards: PHONE, table: TABLET })) {
  test(`rows of the ${layout} keep their order while they scroll, and read in order after`, async ({
    page,
    production,
    district,
  }) => {
    const items = await openLongList({ page, production, district }, viewport);

    function expectInOrder(rows) {
      const names = items
        .slice(rows[0].index)
        .slice(0, rows.length)
        .map(({ student }) => studentName(student));
      expect(rows.map(({ text }) => text)).toEqual(
        names.map((name) => expect.stringContaining(name)),
      );
    }
    const devtools = await page.context().newCDPSession(page);
    const point = { x: viewport.width / 2, y: viewport.height - 200 };
    const isAtPoint = ({ top, bottom }) => top <= point.y && point.y < bottom;

    for (const yDistance of [-5000, 2000]) {
      let isScrolling = true;
      const gesture = { ...point, yDistance, speed: 2500, gestureSourceType: 'mouse' } as const;
      const scrolled = devtools
        .send('Input.synthesizeScrollGesture', gesture)
        .finally(() => (isScrolling = false));
      while (isScrolling) expectInOrder(downTheScreen(await drawnRows(page)));
      await scrolled;
      await expect(async () => {
        const rows = await drawnRows(page);
        expectInOrder(rows);
        expect(rows.find(isAtPoint).index).toBeGreaterThan(20);
      }).toPass({ timeout: 15_000 });
    }

    const { index } = (await drawnRows(page)).find(isAtPoint);
    await rowAt(page, index).getByRole('button').click();
    await expect(page).toHaveURL(new RegExp(items[index].id));
  });

  test(`Back from a record returns the focus to its place in the ${layout}`, async ({
    page,
    production,
    district,
  }) => {
    await openLongList({ page, production, district }, viewport);
    await rowAt(page, 0).getByRole('button').focus();
    for (let index = 1; index <= 20; index++) {
      await rowAt(page, index).waitFor();
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
    const title = page.getByRole('heading', { name: 'Home visit' });
    await expect(title.or(page.getByRole('group', { name: 'Open assignment' }))).toBeFocused();
    await page.goBack();
    await expect(rowAt(page, 20).locator(':focus')).toBeInViewport();
  });

  test(`keys go on scrolling the ${layout} once the focused row has left`, async ({
    page,
    production,
    district,
  }) => {
    await openLongList({ page, production, district }, viewport);
    await rowAt(page, 0).getByRole('button').press('End');
    await expect(rowAt(page, 0)).toHaveCount(0);
    await expect(async () => {
      await page.keyboard.press('Home');
      await expect(rowAt(page, 0)).toBeInViewport({ timeout: 2000 });
    }).toPass({ timeout: 15_000 });
  });
}

test('closing a record whose row has scrolled away leaves the focus on the screen', async ({
  page,
  production,
  district,
}) => {
  await openLongList({ page, production, district }, TABLET);
  await rowAt(page, 0).getByRole('button').click();
  const detail = page.getByRole('group', { name: 'Open assignment' });
  await expect(detail).toBeFocused();
  await rowAt(page, 0).hover();
  await page.mouse.wheel(0, 3000);
  await expect(rowAt(page, 0)).toHaveCount(0);
  await detail.press('Escape');
  await expect(page.locator('[data-index] :focus')).toBeInViewport();
});

for (const path of ['/?type=all', '/students']) {
  test(`${path} says offline that there are more rows, and loads them once it can`, async ({
    page,
    context,
    demo,
  }) => {
    await page.setViewportSize(TABLET);
    await signIn(page, demo.coordinator);
    await page.goto(path);
    await rowAt(page, 2).hover();
    await context.setOffline(true);
    await wheelDownTo(page.getByText('There are more.'));
    await context.setOffline(false);
    await expect(rowAt(page, 50)).toBeVisible();
  });
}

test.describe(() => {
  // Requests that pass through a service worker cannot be failed.
  test.use({ serviceWorkers: 'block', viewport: TABLET });

  test('a table whose next page fails offers to load it', async ({ page, demo }) => {
    await page.route(/cursor=/, (route) => route.fulfill(serverFault()));
    await signIn(page, demo.coordinator);
    await rowAt(page, 2).hover();
    await wheelDownTo(button(page, 'Load more'));
    await expectAccessible(page);
    await page.unrouteAll();
    await button(page, 'Load more').click();
    await expect(rowAt(page, 50)).toBeVisible();
  });
});

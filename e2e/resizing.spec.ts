import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { searchBox } from './assignmentList';
import { button, expect, input, shown, signIn, test } from './fixtures';
import { openAssignment } from './outcomeForm';
import { PHONE, SMALL_PHONE, TABLET } from './viewports';

const ABOVE_KEYBOARD = { ...TABLET, height: 370 };
const UPRIGHT = { width: TABLET.height, height: TABLET.width };

async function resize(page: Page, size) {
  await page.setViewportSize(size);
  // One frame each to hear of the size, to measure and to draw.
  for (let frame = 0; frame < 3; frame++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
}

test.use({ viewport: TABLET, hasTouch: true });

test('the table stays while a keyboard shortens the page, but not in a short window', async ({
  page,
  district,
}) => {
  await district.assign();
  await signIn(page, district.coordinator);
  await searchBox(page).click();
  for (const size of [ABOVE_KEYBOARD, { ...UPRIGHT, height: 780 }, ABOVE_KEYBOARD]) {
    await resize(page, size);
    await expect(page.getByRole('table')).toBeVisible();
    await expect(searchBox(page)).toBeFocused();
  }

  await resize(page, TABLET);
  await searchBox(page).blur();
  await resize(page, ABOVE_KEYBOARD);
  await expect(page.getByRole('table')).toBeHidden();
});

test('a note and its record outlast the keyboard, a turn and a narrow window', async ({
  page,
  district,
}) => {
  const { student } = await district.assign();
  await signIn(page, district.coordinator);
  await button(page, new RegExp(student.lastName)).click();
  await button(page, 'Close').click();
  await input(page, 'Note').fill('Moved elsewhere');
  for (const size of [ABOVE_KEYBOARD, UPRIGHT, PHONE]) {
    await resize(page, size);
    await expect(input(page, 'Note')).toHaveValue('Moved elsewhere');
  }
  await button(page, 'Close assignment').click();
  await expect(page.getByRole('table')).toBeHidden();
  await expect(shown(page, 'Moved elsewhere')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await expect(searchBox(page)).toBeVisible();
});

test('a small phone shows what a search finds above its keyboard', async ({ page, district }) => {
  const { student } = await district.assign();
  await resize(page, SMALL_PHONE);
  await signIn(page, district.advocate);
  await searchBox(page).fill(student.lastName);
  await resize(page, { ...SMALL_PHONE, height: 400 });
  await expect(button(page, new RegExp(student.lastName))).toBeInViewport({ ratio: 0.9 });
  for (const withoutKeyboard of [SMALL_PHONE, { width: SMALL_PHONE.height, height: 280 }]) {
    await resize(page, withoutKeyboard);
    await expect(page.getByRole('heading', { name: 'Assignments' })).toBeVisible();
  }
});

test('the search field stays in view though the list was scrolled', async ({ page, demo }) => {
  await resize(page, PHONE);
  await signIn(page, demo.advocate);
  await page.locator('[data-index="3"]').waitFor();
  await searchBox(page).evaluate((field) => field.scrollIntoView());
  await searchBox(page).focus();
  await resize(page, { ...PHONE, height: 500 });
  await expect(searchBox(page)).toBeInViewport({ ratio: 1 });
});

test('a phone on its side shows a field and its button above the keyboard', async ({
  page,
  district,
}) => {
  const sideways = { width: SMALL_PHONE.height, height: SMALL_PHONE.width };
  async function expectRoomFor(label: string, action: string) {
    await input(page, label).focus();
    await resize(page, { ...sideways, height: 170 });
    // As Android does.
    await input(page, label).scrollIntoViewIfNeeded();
    await expect(input(page, label)).toBeInViewport({ ratio: 0.8 });
    await expect(button(page, action)).toBeInViewport({ ratio: 1 });
    await resize(page, sideways);
  }
  await resize(page, sideways);
  await openAssignment(page, district.advocate, await district.assign());
  await button(page, /^Propose a new/).click();
  await expectRoomFor('New address', 'Propose');
  await button(page, 'Dismiss').click();
  await button(page, 'Complete').click();
  await expectRoomFor('Notes', 'Save');
});

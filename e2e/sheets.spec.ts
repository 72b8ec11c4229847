import { setTimeout as sleep } from 'node:timers/promises';
import type { Page, Route } from '@playwright/test';
import { expectLargeTextToFit, setTextSize } from './accessibility';
import { button, expect, input, openTab, serverFault, signIn, test } from './fixtures';
import { editNewStudent } from './studentForm';
import { SMALL_PHONE } from './viewports';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('focus goes into a sheet and its dialog, stays there, and comes back', async ({
  page,
  district,
}) => {
  const keys = async (...names: string[]) => {
    for (const name of names) await page.keyboard.press(name);
  };
  await signIn(page, district.coordinator);
  await openTab(page, 'Team');
  await button(page, 'Invite someone').press('Enter');
  await expect(button(page, 'Dismiss')).toBeFocused();
  await keys('Shift+Tab');
  await expect(button(page, 'Send invitation')).toBeFocused();
  await keys('Tab', 'Tab', 'A');
  await expect(input(page, 'Name')).toHaveValue('A');

  await keys('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await keys('Enter');
  await expect(input(page, 'Name')).toBeFocused();

  await expect(page.getByRole('dialog', { name: 'Invite someone' })).toBeVisible();
  await keys('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await keys('Tab', 'Enter');
  await expect(button(page, 'Invite someone')).toBeFocused();
});

test('focus comes back from a sheet that replaced another', async ({ page, district }) => {
  const member = button(page, new RegExp(`^${district.advocate.user.name}`));
  await signIn(page, district.coordinator);
  await openTab(page, 'Team');
  await member.click();
  await button(page, 'Change name').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Change name' })).toBeVisible();
  await page.mouse.click(10, 10);
  await expect(member).toBeFocused();
});

test('each tap on Save scrolls to the error, even when it is the same one', async ({
  page,
  district,
}) => {
  await editNewStudent(page, district);
  const firstName = input(page, 'First name');
  await firstName.clear();
  for (let tap = 0; tap < 2; tap++) {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(firstName).not.toBeInViewport();
    await button(page, /^Save/).click();
    await expect(firstName).toBeInViewport();
  }
});

/** Playwright's own goBack would wait for a navigation that the page holds back. */
async function pressBack(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
  await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function openInvitation(page: Page, { coordinator }) {
  await signIn(page, coordinator);
  await openTab(page, 'Team');
  await button(page, 'Invite someone').click();
  await expect(input(page, 'Name')).toBeVisible();
}

test('Back closes a sheet, and asks before typed text is lost, as a reload does', async ({
  page,
  district,
}) => {
  await openInvitation(page, district);
  await pressBack(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Invite someone').click();
  await input(page, 'Name').fill('Dana Sample');
  await pressBack(page);
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/team/);

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(input(page, 'Name')).toHaveValue('Dana Sample');
});

test('no number of presses on Back in a row takes a sheet’s text', async ({ page, district }) => {
  const { student } = await district.assign();
  await signIn(page, district.coordinator);
  await button(page, new RegExp(student.lastName)).click();
  await button(page, 'Close').click();
  await input(page, 'Note').fill('Moved elsewhere');
  const url = page.url();
  // Asking the page anything in between would count as a touch, and let it hold the next press.
  for (let press = 0; press < 4; press++) await pressBack(page).then(() => sleep(500));
  await expect(page).toHaveURL(url);
  await expect(button(page, 'Keep editing')).toBeHidden();
  await expect(input(page, 'Note')).toHaveValue('Moved elsewhere');

  await button(page, 'Close assignment').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressBack(page);
  await expect(page.getByRole('heading', { name: 'Assignments' })).toBeVisible();
});

test('where Back cannot be held, a sheet leaves with its page and returns with it', async ({
  page,
  district,
}) => {
  await page.addInitScript(() => Object.assign(globalThis, { navigation: undefined }));
  await openInvitation(page, district);
  await input(page, 'Name').fill('Dana Sample');
  await button(page, 'Dismiss').click();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Assignments' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openTab(page, 'Team');
  await expect(input(page, 'Name')).toHaveValue('Dana Sample');
  await expect(button(page, 'Keep editing')).toBeHidden();
});

test('with large text and a keyboard, an error leaves room for the form and its button', async ({
  page,
  district,
}) => {
  await openInvitation(page, district);
  await page.setViewportSize({ ...SMALL_PHONE, height: 460 });
  await setTextSize(page, 200);
  await input(page, 'Name').fill('Dana Sample');
  await input(page, 'Email').fill('dana@example.org');
  const fault = serverFault('Something went wrong. Try again. '.repeat(3));
  await page.route('**/api/users', (route) => route.fulfill(fault));
  await button(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(button(page, 'Send invitation')).toBeInViewport({ ratio: 1 });
  await input(page, 'Email').focus();
  await expect(input(page, 'Email')).toBeInViewport({ ratio: 0.9 });
});

test('a dialog cannot be cancelled once its request has left', async ({ page, district }) => {
  const dialog = page.getByRole('dialog', { name: /^Deactivate/ });
  await signIn(page, district.coordinator);
  await openTab(page, 'Team');
  await button(page, new RegExp(`^${district.advocate.user.name}`)).click();
  await button(page, /^Deactivate/).click();
  const request = new Promise<Route>((held) => page.route('**/api/users/*', held, { times: 1 }));
  await dialog.getByRole('button', { name: 'Deactivate' }).click();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await page.keyboard.press('Escape');
  await (await request).abort();
  await expect(dialog.getByRole('alert')).toContainText('try again');
});

test('large text fits in the sheets of filters', async ({ page, demo }) => {
  await page.setViewportSize(SMALL_PHONE);
  await signIn(page, demo.coordinator);
  for (const path of ['/', '/audit-log']) {
    await page.goto(path);
    await button(page, /^Filter/).click();
    await expectLargeTextToFit(page);
  }
});

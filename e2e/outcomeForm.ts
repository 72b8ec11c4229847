import type { Page } from '@playwright/test';
import { ok, type TestDistrict } from '@porchlight/dev/testing';
import { button, choose, expect, input, shown, signIn } from './fixtures';

export async function openAssignment(page: Page, login, { id }) {
  await signIn(page, login);
  await page.goto(`/assignments/${id}`);
  await expect(shown(page, 'History')).toBeVisible();
}

export const assignmentOnServer = ({ coordinator }: TestDistrict, { id }) =>
  ok(coordinator.get(`/assignments/${id}`));

export const answer = (page: Page, question: string, name: 'Yes' | 'No') =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click();

export async function saveOutcome(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  // The browser goes back a moment later, and a reload before then would open the form again.
  await expect(page).not.toHaveURL(/\/outcome/);
}

/** These two fill in and save the Outcome form that is open. */
export async function recordNoAnswer(page: Page, notes = '') {
  await choose(page, 'No answer');
  if (notes) await input(page, 'Notes').fill(notes);
  await saveOutcome(page);
}

export async function recordContact(page: Page, notes = '') {
  await answer(page, 'Contact made', 'Yes');
  await input(page, 'Person contacted').fill('Mother');
  await input(page, 'Absence reason').selectOption('Illness');
  if (notes) await input(page, 'Notes').fill(notes);
  await saveOutcome(page);
}

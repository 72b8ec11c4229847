import type { Page } from '@playwright/test';
import { button, expect, input } from './fixtures';

/** A status chip or a tile of the Today strip. Without a count, whatever it shows. */
export const chip = (page: Page, label: string, count?: number) =>
  page.getByRole('checkbox', {
    name: new RegExp(`^${label}, ${count?.toLocaleString('en-US') ?? '[\\d,]+'}$`),
  });

export const cards = (page: Page) =>
  page.getByRole('button', { name: /(Grade \d+|Kindergarten) · / });

export const tableRows = (page: Page) =>
  page.getByRole('row').filter({ has: page.getByRole('cell') });

export const searchBox = (page: Page) => input(page, 'Search assignments');

/** On the Assign in bulk page. */
export async function chooseReferrals(page: Page, lines: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose a|Change) file$/).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await chooser).setFiles({ name: 'referrals.csv', mimeType: 'text/csv', buffer });
}

export async function previewReferrals(page: Page) {
  await input(page, 'Referral reason').fill('Absent ten days in a row');
  await button(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
}

import type { Page } from '@playwright/test';
import { button, expect, shown } from './fixtures';

const IMPORT_TIMEOUT_MS = 300_000;

/** On the Import roster page. */
export async function chooseRoster(page: Page, contents: string | Buffer, name = 'roster.csv') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose|Change) file$/).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

/** Takes the chosen file through its preview to the end. */
export async function importChosenRoster(page: Page) {
  await button(page, 'Preview').click({ timeout: IMPORT_TIMEOUT_MS });
  await button(page, /^Import [\d,]+ students?$/).click({ timeout: IMPORT_TIMEOUT_MS });
  await expect(shown(page, 'Roster imported')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
}

import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '@porchlight/dev/testing';
import { codeIn } from '@porchlight/dev/testing/codes';
import type { Mail } from '@porchlight/server/mail/mailer';
import { button, expect, input } from './fixtures';

/** Follows the mail's link and ends up signed in. */
export async function acceptInvitation(page: Page, mail: Mail) {
  await page.goto(/http\S+/.exec(mail.text)[0]);
  await input(page, 'Email').fill(mail.to);
  await button(page, 'Continue').click();
  await input(page, 'Code').fill(codeIn(mail));
  await input(page, 'New password').fill(TEST_PASSWORD);
  await input(page, 'Confirm new password').fill(TEST_PASSWORD);
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

import { newEmail, ok } from '@porchlight/dev/testing';
import { expectAccessible } from './accessibility';
import { button, expect, input, openTab, shown, signIn, test } from './fixtures';
import { acceptInvitation } from './invitations';
import { TABLET } from './viewports';

test.use({ viewport: TABLET });

const card = (page, name) => button(page, new RegExp(`^${name}`));

test('someone invited by create-user joins, and invites an advocate', async ({
  page,
  browser,
  production,
  district,
}) => {
  const [first, second] = [newEmail('coordinator'), newEmail('advocate')];
  await production.admin([
    'create-user',
    `--district=${district.id}`,
    '--role=coordinator',
    `--email=${first}`,
    '--name=Drew Sample',
  ]);
  await acceptInvitation(page, await production.mailbox.take(first));

  await openTab(page, 'Team');
  await button(page, 'Invite someone').click();
  await input(page, 'Name').fill('Ira Sample');
  await input(page, 'Email').fill(district.advocate.email);
  await button(page, 'Send invitation').click();
  await expect(shown(page, /Avery Sample already has that email/)).toBeVisible();
  await expectAccessible(page);
  await input(page, 'Email').fill(second);
  await button(page, 'Send invitation').click();
  await expect(card(page, 'Ira Sample')).toContainText('Invited');
  await production.mailbox.take(second);

  await card(page, 'Ira Sample').click();
  await button(page, 'Resend invitation').click();
  const theirs = await browser.newPage();
  await acceptInvitation(theirs, await production.mailbox.take(second));
  await theirs.close();
  await openTab(page, 'Profile');
  await openTab(page, 'Team');
  await expect(card(page, 'Ira Sample')).toContainText('Synced');
});

test('deactivating an advocate offers to hand over their open work', async ({ page, district }) => {
  const { coordinator, advocate, addUser, assign } = district;
  const heir = await addUser('advocate', 'Róbin Sample');
  await assign({ dueDate: '2020-03-02' });
  await assign({ dueDate: '2090-03-02' });
  await signIn(page, coordinator);
  await openTab(page, 'Team');
  await expect(card(page, 'Avery Sample')).toContainText(/2 open.*1 overdue/);

  await card(page, 'Avery Sample').click();
  await expectAccessible(page);
  await button(page, 'Deactivate').click();
  await expect(shown(page, /signed out everywhere/)).toBeVisible();
  await button(page, 'Deactivate').click();
  await input(page, 'Give to').selectOption(heir.id);
  expect((await advocate.get('/sync')).status).toBe(401);
  await expectAccessible(page);
  await button(page, 'Hand over').click();
  await expect(card(page, 'Róbin Sample')).toContainText(/2 open.*1 overdue/);
  await expect(card(page, 'Avery Sample')).toContainText('Deactivated');
  expect((await ok(heir.get('/sync'))).assignments).toHaveLength(2);

  await input(page, 'Search the team').fill('sample robin');
  await expect(card(page, 'Avery Sample')).toBeHidden();
  await expect(card(page, 'Róbin Sample')).toBeVisible();
});

test('the only coordinator can step down once there is another', async ({ page, district }) => {
  await signIn(page, district.coordinator);
  await openTab(page, 'Team');
  await card(page, 'Casey Sample').click();
  await expect(shown(page, 'The only coordinator')).toBeVisible();
  await expect(button(page, 'Deactivate')).toBeHidden();
  await button(page, 'Dismiss').click();

  for (const [name, move] of [
    ['Avery Sample', 'Make coordinator'],
    ['Casey Sample', 'Make advocate'],
  ]) {
    await card(page, name).click();
    await button(page, move).click();
    await expect(shown(page, `${move}?`)).toBeVisible();
    await button(page, move).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(page.getByRole('tab')).toHaveText([/Assignments/, /Routes/, /Profile/]);
});

import { ok, signInAt } from '@porchlight/dev/testing';
import { codeIn, otherCodeThan } from '@porchlight/dev/testing/codes';
import { expectAccessible } from './accessibility';
import { button, choose, expect, input, openTab, shown, signIn, test } from './fixtures';

const NEW_PASSWORD = 'seven lanterns in a row';

const heading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });
const inDialog = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function typeNewPassword(page, password, repeated = password) {
  await input(page, 'New password').fill(password);
  await input(page, 'Confirm new password').fill(repeated);
  await page.keyboard.press('Enter');
}

async function typeCredentials(page, { email, password }) {
  await input(page, 'Email').fill(email);
  await page.keyboard.press('Enter');
  await expect(input(page, 'Password')).toBeFocused();
  await input(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

test('signing in explains each failure, and then opens the link that was followed', async ({
  page,
  context,
  district: { advocate },
}) => {
  await page.goto('/profile/devices');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Email is required.')).toBeVisible();
  await typeCredentials(page, { ...advocate, password: 'not this one' });
  await expect(shown(page, /email or password is incorrect/)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await typeCredentials(page, advocate);
  await expect(shown(page, /Check your connection/)).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Signed-in devices')).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe('');
  await page.reload();
  await expect(shown(page, 'This device')).toBeVisible();
});

test('signing out is confirmed, ends the session, and the next person starts at Assignments', async ({
  page,
  district: { advocate, coordinator },
}) => {
  await signIn(page, advocate);
  await openTab(page, 'Profile');
  for (const text of [
    'Avery Sample',
    'Advocate',
    'Sample Unified',
    '0 pending changes',
    'Up to date',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await button(page, /^Appearance/).click();
  await choose(page, 'Dark');
  await expect(page.locator('html')).toHaveClass(/dark/);
  await button(page, /^Appearance/).click();
  await choose(page, 'Automatic');

  await button(page, 'Sign out').click();
  await expectAccessible(page);
  await inDialog(page, 'Sign out').click();
  await expect.poll(async () => (await ok(advocate.get('/auth/sessions'))).items).toHaveLength(1);
  await typeCredentials(page, coordinator);
  await expect(heading(page, 'Assignments')).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ page, production, district }) => {
  const { email } = district.advocate;
  await page.goto('/');
  await input(page, 'Email').fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  const code = codeIn(await production.mailbox.take(email));

  await input(page, 'Code').pressSequentially(otherCodeThan(code));
  await expect(shown(page, /code is wrong or has expired/)).toBeVisible();
  await expectAccessible(page);
  await input(page, 'Code').pressSequentially(code);

  await typeNewPassword(page, NEW_PASSWORD, 'something else');
  await expect(shown(page, /two passwords differ/)).toBeVisible();
  await typeNewPassword(page, 'password1234');
  await expect(shown(page, /too common/)).toBeVisible();
  await expectAccessible(page);
  await typeNewPassword(page, NEW_PASSWORD);
  await expect(heading(page, 'Assignments')).toBeVisible();
});

test('Profile signs out another device and changes the password', async ({
  page,
  production,
  district: { advocate },
}) => {
  await signIn(page, advocate);
  await openTab(page, 'Profile');
  await button(page, 'Signed-in devices').click();
  await button(page, 'Sign out Unknown device').click();
  await inDialog(page, 'Sign out').click();
  await expect(shown(page, 'You are not signed in anywhere else.')).toBeVisible();
  expect((await advocate.get('/sync')).status).toBe(401);

  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await input(page, 'Current password').fill('not this one');
  await typeNewPassword(page, NEW_PASSWORD);
  await expect(shown(page, /not your current password/)).toBeVisible();
  await input(page, 'Current password').fill(advocate.password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  const elsewhere = await signInAt(production.url, advocate.email, NEW_PASSWORD);
  await ok(
    elsewhere.post('/auth/password', {
      currentPassword: NEW_PASSWORD,
      password: advocate.password,
    }),
  );
  await page.reload();
  await expect(shown(page, /Your session has ended/)).toBeVisible();
});

test('create-user names the cause when it refuses', async ({ production, district }) => {
  const create = (option, password = NEW_PASSWORD) =>
    production.admin(
      [
        'create-user',
        `--district=${district.id}`,
        '--role=advocate',
        '--name=Ira',
        '--email=ira@example.org',
        '--password-stdin',
        option,
      ],
      password,
    );
  await expect(create('--role=principal')).rejects.toThrow('--role must be one of');
  await expect(create(`--district=${district.advocate.id}`)).rejects.toThrow(
    'district was not found',
  );
  await expect(create(`--email=${district.advocate.email}`)).rejects.toThrow('already has');
  await expect(create('--name=Ira', '')).rejects.toThrow('Password is required');
  const { id, email } = await create('--name=Ira', `${NEW_PASSWORD}\n`);
  expect((await signInAt(production.url, email, NEW_PASSWORD)).id).toBe(id);
});

test('Enter, held down on a wrong password, tries it once and keeps the focus', async ({
  page,
  district,
}) => {
  let tries = 0;
  page.on('request', (request) => (tries += Number(request.url().endsWith('/auth/login'))));
  await page.goto('/');
  await input(page, 'Email').fill(district.advocate.email);
  await input(page, 'Password').fill('not the password');
  for (let repeat = 0; repeat < 3; repeat++) {
    await page.keyboard.down('Enter');
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(input(page, 'Password')).toBeFocused();
  expect(tries).toBe(1);
});

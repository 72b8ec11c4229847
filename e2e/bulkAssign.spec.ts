import { csvFile } from '@porchlight/domain';
import { newEmail, ok, TEST_TIME_ZONE } from '@porchlight/dev/testing';
import { sampleRoster } from '@porchlight/dev/testing/sampleFiles';
import { townAddresses } from '@porchlight/dev/town/index';
import { expectAccessible } from './accessibility';
import { cards, chip, chooseReferrals, previewReferrals } from './assignmentList';
import { button, choose, expect, input, openTab, shown, signIn, test } from './fixtures';
import { acceptInvitation } from './invitations';
import { chooseRoster, importChosenRoster } from './rosterImport';
import { PHONE, SMALL_PHONE, TABLET } from './viewports';

test('an empty district gets to 300 assigned referrals without leaving the product', async ({
  page,
  browser,
  production: { admin, mailbox },
}) => {
  test.slow();
  await page.setViewportSize(TABLET);
  const [coordinator, ...advocates] = ['coordinator', 'advocate', 'advocate', 'advocate'].map(
    newEmail,
  );
  const { id } = await admin([
    'create-district',
    '--name=Sample Unified',
    `--time-zone=${TEST_TIME_ZONE}`,
  ]);
  await admin([
    'create-user',
    `--district=${id}`,
    '--role=coordinator',
    `--email=${coordinator}`,
    '--name=Drew Sample',
  ]);
  await acceptInvitation(page, await mailbox.take(coordinator));

  await openTab(page, 'Team');
  for (const [index, email] of advocates.entries()) {
    await button(page, 'Invite someone').click();
    await input(page, 'Name').fill(`Advocate ${index + 1}`);
    await input(page, 'Email').fill(email);
    await button(page, 'Send invitation').click();
  }
  await openTab(page, 'Assignments');
  await button(page, 'Assign from a file').click();
  await button(page, 'Go to Students').click();
  await button(page, 'Import your roster').click();
  await chooseRoster(
    page,
    csvFile(
      sampleRoster(
        5000,
        townAddresses().map(({ address }) => address),
      ),
    ),
  );
  await importChosenRoster(page);

  await button(page, 'Assign referrals').click();
  await chooseReferrals(page, [
    'Student number',
    ...Array.from({ length: 300 }, (_, index) => String(100_000 + 16 * index)),
  ]);
  await previewReferrals(page);
  await expect(shown(page, '100 new')).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'Assign 300 referrals').click();
  await expect(shown(page, '300 assignments created.')).toBeVisible();
  await button(page, 'Done').click();
  await expect(chip(page, 'Assigned', 300)).toBeVisible();

  const theirs = await browser.newPage({ viewport: PHONE });
  await acceptInvitation(theirs, await mailbox.take(advocates[1]));
  await expect(chip(theirs, 'Assigned', 100)).toBeVisible();
  await expect(cards(theirs).first()).toContainText('Sample');
  await theirs.close();
});

test('a referral file’s problems are explained, and running it twice doubles nothing', async ({
  page,
  district,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await district.assign({ student: { studentNumber: '200' } });
  await district.addStudent({
    studentNumber: '0300',
    firstName: 'María de los Ángeles',
    lastName: 'Featherstonehaugh-Example',
  });
  const file = [
    'Student ID;Type;Due date;Advocate',
    '200;Home visit;1/2/2099;',
    '300;call;1/2/2099;sample, avery',
    '999;;;',
  ];
  async function previewFile() {
    await chooseReferrals(page, file);
    await button(page, 'Month first (US)').click();
    await expectAccessible(page);
    await previewReferrals(page);
  }
  await signIn(page, district.coordinator);
  await button(page, 'More').click();
  await button(page, /^Assign from a file/).click();
  await chooseReferrals(page, ['Name', 'Sam']);
  await expect(page.getByRole('alert')).toContainText(/student/i);
  await expectAccessible(page);

  await previewFile();
  await expect(shown(page, '1 student already has open work of that type.')).toBeVisible();
  await expect(shown(page, /^No student has the number 999/)).toBeVisible();
  await expect(shown(page, /putting leading zeros back/)).toBeVisible();
  await expectAccessible(page);
  await page.route(
    '**/api/assignments/bulk',
    (route) => route.fetch().then(() => route.fulfill({ status: 502 })),
    { times: 1 },
  );
  await button(page, 'Assign 1 referral').click();
  await expect(page.getByRole('alert')).toContainText('Nothing will be assigned twice');
  await button(page, 'Assign 1 referral').click();
  await expect(shown(page, '1 assignment created.')).toBeVisible();

  await page.goto('/assignments/bulk');
  await previewFile();
  await expect(button(page, 'Assign 0 referrals')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Assign them again anyway' }).click();
  await expect(button(page, 'Assign 2 referrals')).toBeEnabled();
  expect((await ok(district.advocate.get('/assignments?type=phone_call'))).items).toMatchObject([
    { dueDate: '2099-01-02' },
  ]);
});

test('students ticked on the Students tab go to one advocate', async ({ page, district }) => {
  const [blair] = await Promise.all([
    district.addUser('advocate', 'Blair Sample'),
    ...['Ada', 'Ben', 'Cy'].map((firstName) => district.addStudent({ firstName })),
  ]);
  await signIn(page, district.coordinator);
  await openTab(page, 'Students');
  await button(page, 'Select').click();
  for (const name of [/^Ada/, /^Cy/]) await page.getByRole('checkbox', { name }).click();
  await button(page, /^Assign\b/).click();
  await expect(page).toHaveURL('/assignments/bulk');

  await choose(page, 'One advocate');
  await input(page, 'Advocate').selectOption('Blair Sample');
  await previewReferrals(page);
  await button(page, 'Assign 2 referrals').click();
  await expect(shown(page, '2 assignments created.')).toBeVisible();
  await expectAccessible(page);
  const { items } = await ok(blair.get('/assignments'));
  expect(items.map(({ student }) => student.firstName).sort()).toEqual(['Ada', 'Cy']);
});

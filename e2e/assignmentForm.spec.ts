import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { expectAccessible } from './accessibility';
import { cards, chip, tableRows } from './assignmentList';
import { button, expect, input, loseNextReply, shown, signIn, test } from './fixtures';
import { TABLET } from './viewports';

test('acceptance 2: a new student’s home visit reaches its advocate under Assigned', async ({
  page,
  browser,
  district,
}) => {
  await signIn(page, district.coordinator);
  await button(page, 'New assignment').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Student is required/,
    /Advocate is required/,
    /Referral reason is required/,
  ]);
  await expectAccessible(page);

  await button(page, 'New student').click();
  await input(page, 'First name').fill('Mai');
  await input(page, 'Last name').fill('Example');
  await input(page, 'Student number').fill('004512');
  await input(page, 'Grade').selectOption('Grade 5');
  await input(page, 'School').fill('Lantern Elementary');
  await input(page, 'Address').fill('12 Sample Street');
  await button(page, 'Add student').click();
  await expect(button(page, 'Change student')).toBeVisible();
  await input(page, 'Advocate').selectOption('Avery Sample');
  await input(page, 'Referral reason').fill('Absent ten days in a row');
  await button(page, 'Save').dblclick();
  await expect(chip(page, 'Assigned', 1)).toBeVisible();

  const theirs = await browser.newPage();
  await signIn(theirs, district.advocate);
  await chip(theirs, 'Assigned', 1).click();
  await expect(cards(theirs)).toHaveText([/Mai Example.*Grade 5 · Lantern Elementary.*Assigned/]);
  await theirs.close();
});

test('a conflict keeps what was typed, and saving again keeps both people’s changes', async ({
  page,
  district,
}) => {
  const assignment = await district.assign();
  await signIn(page, district.coordinator);
  await cards(page).click();
  await button(page, 'Edit').click();
  await input(page, 'Referral reason').fill('A long reason, typed with care');
  await ok(district.edit(assignment, { dueDate: '2099-01-05' }));

  await button(page, 'Save').click();
  await expect(shown(page, 'Due date: Jan 5, 2099')).toBeVisible();
  await expect(input(page, 'Referral reason')).toHaveValue('A long reason, typed with care');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await ok(district.coordinator.get(`/assignments/${assignment.id}`))).toMatchObject({
    dueDate: '2099-01-05',
    referralReason: 'A long reason, typed with care',
  });
});

test('a follow-up fills in the form, and a lost reply costs neither a double nor a later edit', async ({
  page,
  district,
}) => {
  const { id, studentId } = await district.assign({ type: 'phone_call' });
  await ok(district.advocate.post(`/assignments/${id}/attempts`, contact({ followUp: true })));
  await signIn(page, district.coordinator);
  await page.goto(`/assignments/new?followUpOf=${id}&dueDate=2099-01-05`);
  await loseNextReply(page, '/assignments');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(input(page, 'Due date')).toHaveValue('2099-01-05');

  await input(page, 'Due date').fill('2099-01-06');
  await button(page, 'Save').click();
  await expect(shown(page, 'Assigned to Avery Sample')).toBeVisible();
  expect((await ok(district.advocate.get('/assignments?status=assigned'))).items).toMatchObject([
    {
      studentId,
      type: 'phone_call',
      dueDate: '2099-01-06',
      referralReason: 'Follow-up: Absent ten days in a row',
    },
  ]);
});

test('only work without attempts can be deleted, from a phone or beside the table', async ({
  page,
  district,
}) => {
  const [tried] = await Promise.all(
    ['Tried', 'First', 'Second'].map((firstName) => district.assign({ student: { firstName } })),
  );
  await ok(district.advocate.post(`/assignments/${tried.id}/attempts`, noAnswer()));
  async function edit(name) {
    await button(page, name).click();
    await button(page, 'Edit').click();
  }
  async function remove(name) {
    await edit(name);
    await input(page, 'Referral reason').fill('Never mind');
    await button(page, 'Delete assignment').click();
    await button(page, 'Delete').click();
  }
  await signIn(page, district.coordinator);
  await chip(page, 'Assigned', 3).click();
  await remove(/First/);
  await expect(cards(page)).toHaveCount(2);

  await page.setViewportSize(TABLET);
  await expect(tableRows(page)).toHaveCount(2);
  await remove(/Second/);
  await expect(tableRows(page)).toHaveCount(1);
  await expect(page).toHaveURL('/?status=assigned');

  await edit(/Tried/);
  await expect(button(page, 'Delete assignment')).toBeDisabled();
  await expectAccessible(page);
});

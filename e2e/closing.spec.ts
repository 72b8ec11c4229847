import { contact, ok, today } from '@porchlight/dev/testing';
import { addDays } from '@porchlight/domain';
import { expectAccessible } from './accessibility';
import { button, expect, input, loseNextReply, shown, signIn, test } from './fixtures';
import { assignmentOnServer, openAssignment } from './outcomeForm';
import { TABLET } from './viewports';

test('acceptance 11: closed with a note, it is Pending & Closed and read-only for the advocate', async ({
  page,
  browser,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.coordinator, visit);
  await page.context().setOffline(true);
  await expect(button(page, 'Close')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Close').click();
  await input(page, 'Note').fill('Moved');
  await button(page, 'Close assignment').click();
  await expect(shown(page, 'Say why in at least 10 characters.')).toBeVisible();
  await input(page, 'Note').fill('Moved elsewhere');
  await button(page, 'Close assignment').click();
  await expect(shown(page, 'Pending & Closed')).toBeVisible();

  const phone = await browser.newPage();
  await openAssignment(phone, district.advocate, visit);
  await expect(shown(phone, 'Moved elsewhere')).toBeVisible();
  await expect(button(phone, /Complete|Add |Propose|Reopen/)).toHaveCount(0);
  await phone.goto(`/assignments/${visit.id}/outcome`);
  await expect(shown(phone, 'Read-only')).toBeVisible();
  await phone.close();

  await button(page, 'Reopen').click();
  await expect(shown(page, 'Assigned')).toBeVisible();
});

test('closing warns of an outstanding follow-up, and can make it a new assignment', async ({
  page,
  district,
}) => {
  const { advocate, coordinator } = district;
  const visit = await district.assign();
  await ok(
    advocate.post(
      `/assignments/${visit.id}/attempts`,
      contact({ followUp: true, followUpDate: '2041-03-05' }),
    ),
  );
  await openAssignment(page, coordinator, visit);
  await button(page, 'Close').click();
  await expect(shown(page, 'A follow-up is outstanding')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Turn it into a new assignment' }).click();
  await expectAccessible(page);
  await button(page, 'Close assignment').click();
  await expect(input(page, 'Due date')).toHaveValue('2041-03-05');
  await button(page, 'Save').click();

  const work = async () =>
    (await ok(coordinator.get(`/assignments?studentId=${visit.studentId}`))).items;
  await expect.poll(work).toMatchObject([
    { status: 'completed_closed', followUpDate: null },
    { status: 'assigned', dueDate: '2041-03-05', advocateId: advocate.id },
  ]);
});

test('a colleague’s close leaves the note that is being typed', async ({ page, district }) => {
  const visit = await district.assign();
  await openAssignment(page, district.coordinator, visit);
  await button(page, 'Close').click();
  await input(page, 'Note').fill('Never reached after five tries');
  await page.context().setOffline(true);
  await ok(district.edit(visit, { status: 'pending_closed', closeNote: 'Moved elsewhere' }));
  await page.context().setOffline(false);
  await expect(shown(page, /^It has been closed meanwhile/)).toBeVisible();
  await expect(input(page, 'Note')).toHaveValue('Never reached after five tries');
});

test('a close whose reply is lost still leads to the follow-up’s assignment', async ({
  page,
  district,
}) => {
  const visit = await district.assign();
  const outcome = contact({ followUp: true, followUpDate: addDays(today(), 3) });
  await ok(district.advocate.post(`/assignments/${visit.id}/attempts`, outcome));
  await openAssignment(page, district.coordinator, visit);
  await button(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Turn it into a new assignment' }).click();
  await loseNextReply(page, `/assignments/${visit.id}`);
  await button(page, 'Close assignment').press('Enter');
  await expect(button(page, 'Assign the follow-up')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/assignments\/new/);
});

test('after a close the focus stays in the pane, though its button has gone', async ({
  page,
  district,
}) => {
  const { student } = await district.assign();
  const pane = page.getByRole('group', { name: 'Open assignment' });
  await page.setViewportSize(TABLET);
  await signIn(page, district.coordinator);
  await button(page, new RegExp(student.lastName)).press('Enter');
  await button(page, 'Close').press('Enter');
  await input(page, 'Note').fill('Never reached after five tries');
  await button(page, 'Close assignment').press('Enter');
  await expect(button(page, 'Reopen')).toBeVisible();
  await expect(pane.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Reopen')).toBeFocused();
});

test('a contact that arrives while the note is typed is shown before the close is final', async ({
  page,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.coordinator, visit);
  await button(page, 'Close').click();
  await input(page, 'Note').fill('Never reached after five tries');
  await page.context().setOffline(true);
  await ok(district.advocate.post(`/assignments/${visit.id}/attempts`, contact()));
  await expect(button(page, 'Close assignment')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(shown(page, 'Close as Completed & Closed')).toBeVisible();

  await button(page, 'Close assignment').click();
  await expect(shown(page, /Status: Completed/)).toBeVisible();
  expect((await assignmentOnServer(district, visit)).status).toBe('completed');
  await button(page, 'Close assignment').click();
  await expect(shown(page, 'Completed & Closed')).toBeVisible();
});

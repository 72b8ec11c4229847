import { academicYearOf, academicYearRange } from '@porchlight/domain';
import { contact, ok, today } from '@porchlight/dev/testing';
import { expectAccessible } from './accessibility';
import { cards, chip, searchBox } from './assignmentList';
import { button, choose, expect, input, shown, signIn, test } from './fixtures';

test('acceptance 1: a new advocate has nothing assigned, and four counts of 0', async ({
  page,
  district,
}) => {
  await signIn(page, district.advocate);
  await expect(shown(page, 'Nothing assigned yet')).toBeVisible();
  for (const status of ['Assigned', 'Completed', 'Completed & Closed', 'Pending & Closed']) {
    await expect(chip(page, status, 0)).toBeInViewport({ ratio: 1 });
  }
  await expect(button(page, 'New assignment')).toBeHidden();
  await expectAccessible(page);
});

test('acceptance 5: picking 2023-24 lists only that year', async ({ page, district }) => {
  const { assign, advocate } = district;
  const finished = await assign({ dueDate: '2023-07-01', student: { firstName: 'Finished' } });
  await assign({ dueDate: '2024-06-30', student: { firstName: 'June' } });
  await assign({ dueDate: '2024-07-01', student: { firstName: 'July' } });
  await ok(advocate.post(`/assignments/${finished.id}/attempts`, contact()));
  await signIn(page, advocate);
  await expect(shown(page, '2 open assignments in other years')).toBeVisible();
  // After a restart, an earlier year's finished work has to be read from storage.
  await page.reload();

  await button(page, /^Academic year/).click();
  await expectAccessible(page);
  await choose(page, '2023-24');
  await expect(cards(page).filter({ hasText: /June|Finished/ })).toHaveCount(2);
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Show open work in 2024-25').click();
  await expect(cards(page)).toHaveText([/July/]);
});

test('acceptance 6: a search and a grade narrow 20 records, and clearing restores them', async ({
  page,
  district,
}) => {
  await page.setViewportSize({ width: 390, height: 2800 });
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      district.assign({
        student: { grade: 5 + (index % 2), ...(index < 6 && { lastName: 'Núñez' }) },
      }),
    ),
  );
  await signIn(page, district.advocate);
  await expect(cards(page)).toHaveCount(20);

  await searchBox(page).pressSequentially('NUNEZ sam');
  await expect(cards(page)).toHaveCount(6);
  await button(page, 'Filters').click();
  await input(page, 'Grade').selectOption('Grade 5');
  await button(page, 'Apply filters').click();
  await expect(cards(page)).toHaveText(Array(3).fill(/Sam Núñez.*Grade 5/));
  await expect(chip(page, 'Assigned', 3)).toBeVisible();

  await chip(page, 'Completed').click();
  await expect(shown(page, 'No assignments match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(20);
  await expect(searchBox(page)).toHaveValue('');
});

test('Today leads to overdue work and follow-ups of any year or type, and to the route', async ({
  page,
  district,
}) => {
  const { assign, advocate, addRoute } = district;
  await addRoute([await assign({ dueDate: academicYearRange(academicYearOf(today())).to })], {
    started: true,
  });
  await assign({ dueDate: '2024-03-01', type: 'phone_call', student: { firstName: 'Late' } });
  const { id } = await assign({ student: { firstName: 'Again' } });
  await ok(advocate.post(`/assignments/${id}/attempts`, contact({ followUp: true })));
  await signIn(page, advocate);

  await chip(page, 'Overdue', 1).click();
  await expect(cards(page)).toHaveText([/Overdue.*Late.*Phone call/]);
  await chip(page, 'Follow-ups', 1).click();
  await expect(cards(page)).toHaveText([/Again.*Follow-up due/]);
  await expectAccessible(page);
  await button(page, 'Clear all').click();
  await expect(cards(page)).toHaveCount(2);

  await button(page, 'Filters').click();
  await input(page, 'Due from').fill('2024-03-02');
  await input(page, 'Due to').fill('2024-03-01');
  await button(page, 'Apply filters').click();
  await expect(shown(page, 'Choose a day that is not before Due from.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();

  await button(page, 'Today’s route, 0 of 1').click();
  await expect(page).toHaveURL(/\/routes\/./);
});

test('Tab follows a long list in order, and Back returns to the same place', async ({
  page,
  district,
}) => {
  const names = Array.from({ length: 40 }, (_, index) => `Row${index + 10}`);
  await Promise.all(names.map((lastName) => district.assign({ student: { lastName } })));
  await signIn(page, district.advocate);
  await cards(page).first().focus();
  for (const name of names.slice(1, 35)) {
    const next = cards(page).filter({ hasText: name });
    await next.waitFor();
    await page.keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await button(page, 'Back').click();
  await expect(cards(page).filter({ hasText: names[34] })).toBeInViewport();
});

test('new work is marked until it is opened', async ({ page, district }) => {
  await signIn(page, district.advocate);
  await expect(shown(page, 'Nothing assigned yet')).toBeVisible();
  await district.assign();
  await page.reload();
  await shown(page, 'New').click();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(1);
  await expect(shown(page, 'New')).toBeHidden();
});

test('offline, a coordinator can still search what was last listed', async ({
  page,
  context,
  district,
}) => {
  await district.assign({ student: { firstName: 'Kept' } });
  await district.assign();
  await signIn(page, district.coordinator);
  await expect(cards(page)).toHaveCount(2);

  await context.setOffline(true);
  await searchBox(page).fill('kept');
  await expect(cards(page)).toHaveText([/Kept/]);
  await expect(shown(page, /only the assignments last listed/)).toBeVisible();
  await expectAccessible(page);

  await district.assign({ student: { firstName: 'Kept' } });
  await context.setOffline(false);
  await expect(cards(page)).toHaveText([/Kept/, /Kept/]);
});

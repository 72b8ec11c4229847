import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { expectAccessible } from './accessibility';
import { chip, searchBox, tableRows } from './assignmentList';
import { button, expect, input, openTab, shown, signIn, test } from './fixtures';
import { TABLET } from './viewports';

test.use({ viewport: TABLET });

const threeStudents = ({ assign }) =>
  Promise.all(
    ['Abbot', 'Ñandú', 'Zeller'].map((lastName, grade) => assign({ student: { lastName, grade } })),
  );

test('filters, order and the open record live in the URL, and the search does not', async ({
  page,
  district,
}) => {
  const [abbot] = await threeStudents(district);
  await ok(district.advocate.post(`/assignments/${abbot.id}/attempts`, noAnswer()));
  await signIn(page, district.coordinator);
  await button(page, 'Sort by Last attempt').click();
  await expect(tableRows(page)).toHaveText([/Ñandú/, /Zeller/, /Abbot.*Avery Sample.*1 attempt/]);

  await searchBox(page).fill('abbot');
  await button(page, 'Filters').click();
  await input(page, 'Grade').selectOption('Kindergarten');
  await input(page, 'Advocate').selectOption('Avery Sample');
  await button(page, 'Apply filters').click();
  await expect(tableRows(page)).toHaveCount(1);
  await tableRows(page).click();
  await expect(searchBox(page)).toHaveValue('abbot');
  await expect
    .poll(() => Object.fromEntries(new URL(page.url()).searchParams))
    .toEqual({
      sort: 'lastAttempt',
      grade: '0',
      advocateId: district.advocate.id,
      selected: abbot.id,
    });

  await page.reload();
  await expect(tableRows(page)).toHaveText([/Abbot/]);
  await expect(page.getByRole('group', { name: 'Open assignment' })).toContainText('Sam Abbot');
  await expectAccessible(page);
  await button(page, 'Remove filter: Kindergarten').click();
  await expect(tableRows(page)).toHaveCount(3);

  await page.goto('/?grade=fifth&status=lost&selected=1&sort=student&descending=true');
  await expect(tableRows(page)).toHaveText([/Zeller/, /Ñandú/, /Abbot/]);
});

test('the table sorts, selects, opens and closes by keyboard', async ({ page, district }) => {
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await threeStudents(district);
  await signIn(page, district.coordinator);
  await button(page, 'Sort by Student').focus();
  await press('Enter', 'Space');
  await expect(tableRows(page)).toHaveText([/Zeller/, /Ñandú/, /Abbot/]);

  await button(page, 'Sort by Status').focus();
  await press('Tab', 'Space');
  await expect(page.getByRole('checkbox', { name: 'Select Sam Zeller' })).toBeChecked();
  await press('Tab', 'ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter');
  const detail = page.getByRole('group', { name: 'Open assignment' });
  await expect(detail).toContainText('Sam Ñandú');
  await expect(detail).toBeFocused();
  const openRow = tableRows(page).nth(1);
  const marker = await openRow.locator('.bg-accent').boundingBox();
  expect(marker.height).toBeLessThanOrEqual((await openRow.boundingBox()).height);
  await press('Escape');
  await expect(detail).toBeHidden();
  await expect(button(page, /^Sam Ñandú/)).toBeFocused();
});

test('Back closes the open record in one step, and keeps the filters', async ({
  page,
  district,
}) => {
  await threeStudents(district);
  await signIn(page, district.coordinator);
  await page.goto('/team');
  await openTab(page, 'Assignments');
  const detail = page.getByRole('group', { name: 'Open assignment' });
  for (const name of ['Sam Abbot', 'Sam Zeller']) {
    await tableRows(page).filter({ hasText: name }).click();
    await expect(detail).toContainText(name);
  }
  await chip(page, 'Assigned').click();
  await expect(page).toHaveURL(/status=assigned/);
  await openTab(page, 'Students');
  await expect(page).toHaveURL('/students');
  await page.goBack();
  await expect(detail).toBeVisible();
  await page.goBack();
  await expect(detail).toBeHidden();
  await expect(page).toHaveURL('/?status=assigned');

  await tableRows(page).first().click();
  await expect(page).toHaveURL(/selected/);
  await detail.press('Escape');
  await expect(page).toHaveURL('/?status=assigned');
  await page.goBack();
  await expect(page).toHaveURL('/team');
});

test('scrolling loads the next page, and opening a row there keeps its place', async ({
  page,
  district,
}) => {
  const { id, ...again } = await district.assign();
  await ok(district.coordinator.post('/assignments/bulk', { assignments: Array(60).fill(again) }));
  await district.assign({ student: { lastName: 'Zeller' } });
  await signIn(page, district.coordinator);
  await tableRows(page).first().hover();
  const last = button(page, /^Sam Zeller/);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [100] });
  await last.click();
  await expect(page.getByRole('group', { name: 'Open assignment' })).toContainText('Sam Zeller');
  await expect(last).toBeInViewport();
});

test('a selection is reassigned, rescheduled and closed, with a result for each record', async ({
  page,
  district,
}) => {
  const { coordinator, advocate } = district;
  const [[abbot], blair] = await Promise.all([
    threeStudents(district),
    district.addUser('advocate', 'Blair Sample'),
  ]);
  // More than the first page holds.
  const { id, ...again } = await district.assign();
  await ok(coordinator.post('/assignments/bulk', { assignments: Array(56).fill(again) }));
  await ok(advocate.post(`/assignments/${id}/attempts`, contact({ followUp: true })));
  await signIn(page, coordinator);
  const tickAbbot = () => page.getByRole('checkbox', { name: 'Select Sam Abbot' }).click();

  await tickAbbot();
  await button(page, 'Reassign').click();
  await input(page, 'Advocate').selectOption('Blair Sample');
  await button(page, 'Update 1 assignment').click();
  await button(page, 'Done').click();
  await expect(tableRows(page).first()).toContainText('Blair Sample');

  await tickAbbot();
  await button(page, 'Change due date').click();
  await input(page, 'Due date').fill('2020-01-06');
  await button(page, 'Update 1 assignment').click();
  await button(page, 'Done').click();
  await expect(tableRows(page).first()).toContainText('Jan 6, 2020');
  expect(await ok(blair.get(`/assignments/${abbot.id}`))).toMatchObject({ dueDate: '2020-01-06' });

  await tickAbbot();
  await button(page, 'Select all 60').click();
  await expect(shown(page, '60 selected')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Close 60 assignments').click();
  await expect(shown(page, 'Note is required.')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'Note').fill('End of the school year');
  await button(page, 'Close 60 assignments').click();
  await expect(shown(page, '59 assignments closed. 1 was not closed.')).toBeVisible();
  await expect(shown(page, /A follow-up is outstanding/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(chip(page, 'Pending & Closed', 59)).toBeVisible();
});

import { readFile } from 'node:fs/promises';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { csvRows, pdfText } from '@porchlight/dev/testing/reports/files';
import { expectAccessible } from './accessibility';
import {
  button,
  choose,
  expect,
  input,
  openTab,
  serverFault,
  shown,
  signIn,
  test,
} from './fixtures';
import { TABLET } from './viewports';

const MONDAY_EVENING = '2025-03-03T17:00:00-08:00';

/** Of ten visits on a Monday evening one reaches Thảo's family; one call for Leo reaches nobody. */
async function workInMarch({ advocate, assign }) {
  const dueDate = '2025-03-05';
  const visit = await assign({ dueDate, student: { firstName: 'Thảo', lastName: 'Peña' } });
  const call = await assign({
    dueDate,
    type: 'phone_call',
    student: { firstName: 'Leo', lastName: 'Park', school: 'Firefly High' },
  });
  const record = ({ id }, outcome) => ok(advocate.post(`/assignments/${id}/attempts`, outcome));
  for (let knock = 0; knock < 9; knock++) await record(visit, noAnswer({ at: MONDAY_EVENING }));
  await record(visit, contact({ at: MONDAY_EVENING, absenceReason: 'housing', notes: 'Evicted' }));
  await record(call, noAnswer({ at: '2025-03-04T09:00:00-08:00' }));
  return visit.student;
}

async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path());
}

test('a coordinator filters the overview, follows a figure and exports it', async ({
  page,
  district,
}) => {
  await workInMarch(district);
  await page.setViewportSize(TABLET);
  await signIn(page, district.coordinator);
  await openTab(page, 'Overview');
  await expect(shown(page, 'Nothing to count yet')).toBeVisible();

  await button(page, /^Filters: /).click();
  await choose(page, '2024-25');
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expect(button(page, /^Students reached 1 50% of referred/)).toBeVisible();
  await button(page, 'Show each week').click();
  await expect(button(page, 'Contacts, Mar 3 – Mar 9, 2025: 1')).toBeVisible();
  await expect(page.locator('svg path').first()).toBeAttached();
  await expectAccessible(page);

  await button(page, /^Monday, After 4.PM: 10% of 10 attempts/).click();
  await expect(shown(page, '10 attempts')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Firefly High, Overdue: 1').click();
  await expect(shown(page, '1 assignment')).toBeVisible();
  await expect(shown(page, 'Leo Park')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Housing 1/).click();
  await expect(shown(page, '1 attempt')).toBeVisible();
  await expect(page).toHaveURL(/housing/);
  await page.reload();
  await expect(shown(page, '1 attempt')).toBeVisible();
  const rows = csvRows(String(await downloaded(page, 'Export these records')));
  expect(rows).toMatchObject([{ first_name: 'Thảo', date: '2025-03-03', notes: 'Evicted' }]);
  await button(page, /Thảo Peña/).click();
  await expect(shown(page, 'Evicted')).toBeVisible();
});

test('a date range is checked, kept in the address and used by exports', async ({
  page,
  district,
}) => {
  await workInMarch(district);
  await signIn(page, district.coordinator);
  await page.goto('/overview?year=2024-25');
  await button(page, /^Filters: /).click();
  await choose(page, 'Date range');
  await input(page, 'From').fill('2025-03-04');
  await input(page, 'To').fill('2025-03-01');
  await button(page, 'Apply').click();
  await expect(shown(page, 'The last day cannot be before the first.')).toBeVisible();
  await input(page, 'To').fill('2025-03-04');
  await button(page, 'Apply').click();
  await expect(page).toHaveURL('/overview?from=2025-03-04&to=2025-03-04');
  await expect(button(page, /^Attempts 1 /)).toBeVisible();

  await button(page, 'Export').click();
  await expectAccessible(page);
  const rows = csvRows(String(await downloaded(page, /^Attempts A row/)));
  expect(rows).toMatchObject([{ first_name: 'Leo' }]);
});

test('an advocate sees their own figures beside the team’s answer times', async ({
  page,
  district,
}) => {
  await workInMarch(district);
  const colleague = await district.addUser('advocate');
  await district.assign({ advocateId: colleague.id, dueDate: '2025-03-05' });
  await signIn(page, colleague);
  await openTab(page, 'Profile');
  await button(page, /^My figures/).click();
  await button(page, /^Filters: /).click();
  await choose(page, '2024-25');
  await button(page, 'Apply').click();

  await expect(button(page, /^Attempts 0 /)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Monday, After 4.PM: 10%/ })).toBeVisible();
  await choose(page, 'Calls');
  await expect(page.getByRole('img', { name: /^Tuesday.*: 1 attempt, too few/ })).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, /^Students referred 1 /).click();
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, '1 student')).toBeVisible();
});

test('a coordinator prints a history and erases the student, and the log says so', async ({
  page,
  district,
}) => {
  const student = await workInMarch(district);
  await signIn(page, district.coordinator);
  await openTab(page, 'Students');
  await button(page, /Thảo Peña/).click();
  expect(await pdfText(await downloaded(page, /^Contact history/))).toMatch(/Thảo Peña.*Evicted/);

  await button(page, /^Audit log/).click();
  await button(page, 'Filters: Thảo Peña').click();
  await choose(page, 'Exports and prints');
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expect(shown(page, /^\w+ Sample .*\.$/)).toHaveText([
    'Casey Sample printed the contact history of Thảo Peña.',
  ]);
  await button(page, 'Back').click();

  await button(page, /^Erase student/).click();
  await button(page, 'Erase').click();
  await expect(shown(page, /not this student’s number/)).toBeVisible();
  await expectAccessible(page);
  await input(page, 'Student number').fill(student.studentNumber);
  await button(page, 'Erase').click();
  await expect(shown(page, 'Leo Park')).toBeVisible();
  await expect(shown(page, /Thảo/)).toHaveCount(0);

  await page.goto('/audit-log');
  await expect(shown(page, 'Casey Sample erased a student.')).toBeVisible();
  await expect(shown(page, /Thảo/)).toHaveCount(0);
});

test.describe(() => {
  // Requests that pass through a service worker cannot be failed.
  test.use({ serviceWorkers: 'block' });

  test('one advocate’s figures say so even when the team does not load', async ({
    page,
    district,
  }) => {
    await signIn(page, district.coordinator);
    await page.route('**/api/users*', (route) => route.fulfill(serverFault()));
    await page.goto(`/overview?advocateId=${district.advocate.id}`);
    await button(page, /One person/).click();
    await expect(shown(page, 'The list of your team did not load.')).toBeVisible();
  });
});

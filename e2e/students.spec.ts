import type { Page, Route } from '@playwright/test';
import { ok } from '@porchlight/dev/testing';
import { expectAccessible } from './accessibility';
import {
  button,
  choose,
  expect,
  input,
  loseNextReply,
  openTab,
  serverFault,
  shown,
  signIn,
  test,
} from './fixtures';
import { editNewStudent } from './studentForm';

const card = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

test('a student is added with a contact and a safety note, once the number is free', async ({
  page,
  district,
}) => {
  await district.addStudent({ studentNumber: '11', firstName: 'Mai', lastName: 'Tran' });
  await signIn(page, district.coordinator);
  await openTab(page, 'Students');
  await button(page, 'New student').click();
  await button(page, 'Add student').click();
  await expect(shown(page, 'First name is required.')).toBeVisible();

  await input(page, 'First name').fill('José');
  await input(page, 'Last name').fill('Peña');
  await input(page, 'Student number').fill('11');
  await input(page, 'Grade').selectOption('Kindergarten');
  await input(page, 'School').selectOption('Lantern Elementary');
  await input(page, 'Safety note').fill('Dog in the yard');
  await button(page, 'Add contact').click();
  await input(page, 'Name').fill('Ray Peña');
  await page.getByRole('switch', { name: 'Do not contact' }).click();
  await button(page, 'Add student').click();
  await expect(shown(page, 'Mai Tran already has this number')).toBeInViewport();
  await expectAccessible(page);

  await input(page, 'Student number').fill('12');
  await loseNextReply(page, '/students');
  await button(page, 'Add student').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await input(page, 'Home language').fill('Spanish');
  await button(page, 'Add student').click();
  await expect(page.getByRole('heading', { name: 'José Peña' })).toBeVisible();
  expect((await ok(district.coordinator.get('/students?q=pena'))).items).toMatchObject([
    {
      grade: 0,
      homeLanguage: 'Spanish',
      safetyNote: { text: 'Dog in the yard' },
      contacts: [{ name: 'Ray Peña', doNotContact: true }],
    },
  ]);
  await button(page, 'Back').click();
  await expect(card(page, 'José Peña')).toBeVisible();
});

test('students are searched, filtered, and selected for assigning', async ({ page, district }) => {
  await district.addStudent({ firstName: 'José', lastName: 'Peña', grade: 0, lat: 45, lng: -122 });
  await district.addStudent({ firstName: 'Mai', lastName: 'Tran' });
  await district.addStudent({ firstName: 'Noah', lastName: 'Moss' });
  await signIn(page, district.coordinator);
  await openTab(page, 'Students');
  await page.getByRole('checkbox', { name: 'No location' }).click();
  await expect(card(page, 'José')).toBeHidden();
  await input(page, 'Search students').fill('pena');
  await expect(shown(page, 'No students match')).toBeVisible();
  expect(new URL(page.url()).search).toBe('?noLocation=true');
  await button(page, 'Clear filters').click();

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Mai Tran' }).click();
  await button(page, 'Grade: All grades').click();
  await choose(page, 'Kindergarten');
  await button(page, 'Select all').click();
  await expect(shown(page, '2 selected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Assign').click();
  await expect(shown(page, '2 students')).toBeVisible();
});

test('by keyboard, the rows of a search come in order, and Assign is in reach', async ({
  page,
  district,
}) => {
  const students = Array.from({ length: 200 }, (_, at) => ({
    studentNumber: String(100 + at),
    firstName: at % 2 ? 'Mai' : 'Noah',
    lastName: `Sample${100 + at}`,
    grade: 3,
  }));
  await ok(district.coordinator.post('/roster/import', { students, defaultSchool: 'Harbor High' }));
  await signIn(page, district.coordinator);
  await openTab(page, 'Students');
  await expect(button(page, 'Select')).toBeEnabled();
  await button(page, 'Select').press('Enter');
  await input(page, 'Search students').fill('mai');
  const row = (name: string) => page.getByRole('checkbox', { name });
  await expect(row('Noah Sample100')).toBeHidden();
  await row('Mai Sample101').press('Space');
  for (let number = 103; number < 140; number += 2) {
    await expect(row(`Mai Sample${number}`)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(`Mai Sample${number}`)).toBeFocused();
  }
  await input(page, 'Search students').press('Shift+Tab');
  await expect(button(page, 'Assign')).toBeFocused();
});

test('a student’s page has every year, takes a pin, and keeps both of two edits', async ({
  page,
  district,
}) => {
  const { studentId } = await district.assign({ dueDate: '2023-10-02' });
  await district.assign({ studentId, dueDate: '2024-10-02', type: 'phone_call' });
  const path = `/students/${studentId}`;
  await signIn(page, district.coordinator);
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['2024-25', '2023-24']);

  await button(page, 'Place pin').click();
  await input(page, 'Address or coordinates').fill('45.5, -122.5');
  await button(page, 'Save pin').click();
  await expect(shown(page, 'Placed by hand.')).toBeVisible();

  await button(page, 'Edit student').click();
  await input(page, 'Home language').fill('Spanish');
  await ok(district.coordinator.patch(path, { version: 2, guardianPhone: '202-555-0177' }));
  await button(page, 'Save').click();
  await expect(shown(page, /^Someone else just changed/)).toBeVisible();
  await expect(input(page, 'Guardian phone')).toHaveValue('202-555-0177');
  await button(page, 'Save').click();
  await expect(shown(page, 'Spanish')).toBeVisible();
  expect(await ok(district.coordinator.get(path))).toMatchObject({
    homeLanguage: 'Spanish',
    guardianPhone: '202-555-0177',
    lat: 45.5,
  });
});

test('a pin chosen for an address that has since changed is not saved unseen', async ({
  page,
  context,
  district,
}) => {
  const { id, version } = await district.addStudent({ address: '9 Oak Ave' });
  const path = `/students/${id}`;
  await signIn(page, district.coordinator);
  await page.goto(path);
  await button(page, 'Place pin').click();
  await input(page, 'Address or coordinates').fill('45.5, -122.5');
  await button(page, 'Find').click();

  await context.setOffline(true);
  await ok(district.coordinator.patch(path, { version, address: '4 Elm Rd' }));
  await context.setOffline(false);
  await expect(shown(page, '4 Elm Rd').first()).toBeVisible();
  await button(page, 'Save pin').click();
  await expect(page.getByRole('dialog', { name: '4 Elm Rd' })).toContainText('Someone else');
  expect(await ok(district.coordinator.get(path))).toMatchObject({ lat: null });

  await button(page, 'Save pin').click();
  await expect(shown(page, 'Placed by hand.')).toBeVisible();
});

test('Back during a save that then fails keeps the form and its text', async ({
  page,
  district,
}) => {
  const { id } = await editNewStudent(page, district);
  await input(page, 'Safety note').fill('Dog in the yard');
  const held = new Promise<Route>((hold) =>
    page.route(`**/api/students/${id}`, (route, request) =>
      request.method() === 'GET' ? route.fallback() : hold(route),
    ),
  );
  await button(page, /^Save/).click();
  const save = await held;
  await button(page, 'Back').click();
  await save.fulfill(serverFault('Try again.'));
  await expect(page.getByRole('alert')).toContainText('Try again.');
  await expect(input(page, 'Safety note')).toHaveValue('Dog in the yard');
});

test('a key that is held down presses a control once', async ({ page, district }) => {
  await signIn(page, district.coordinator);
  await page.goto('/students/new');
  await button(page, 'Add contact').click();
  const toggle = page.getByRole('switch', { name: 'Do not contact' });
  await toggle.focus();
  for (const [key, checked] of [
    ['Enter', true],
    ['Space', false],
  ] as const) {
    for (let repeat = 0; repeat < 4; repeat++) await page.keyboard.down(key);
    await page.keyboard.up(key);
    await expect(toggle).toBeChecked({ checked });
  }
});

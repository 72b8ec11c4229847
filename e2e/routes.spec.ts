import { ok } from '@porchlight/dev/testing';
import { expectAccessible } from './accessibility';
import { button, expect, input, openTab, shown, signIn, test } from './fixtures';
import { recordContact, recordNoAnswer } from './outcomeForm';
import {
  addStops,
  chooseCsv,
  chooseForStop,
  expectOrder,
  milesNorth,
  nextStop,
  openRoute,
  pins,
  routeOnServer,
  standAt,
  stopCard,
  stopCards,
  visitsAt,
} from './routePage';
import { TABLET } from './viewports';

const milesIn = (text: string) => Number(/(\d+\.\d) mi/.exec(text)[1]);

/** Both land before React can draw again. */
const tapTwice = (control) => control.evaluate((element) => [element.click(), element.click()]);

test('acceptance 7: three visits make three pins, and legs that add up', async ({
  page,
  district,
}) => {
  await visitsAt(district, { Ana: 0, Ben: 1.24, Cy: 2.48 });
  await signIn(page, district.advocate);
  await openTab(page, 'Routes');
  await expect(shown(page, 'Create your first route')).toBeVisible();
  await button(page, 'New route').click();
  await input(page, 'Name').fill('North side');
  await tapTwice(button(page, 'Create route'));
  await expect(button(page, 'Start')).toBeDisabled();
  await addStops(page, ['Ana', 'Ben', 'Cy']);

  await expect(pins(page)).toHaveText(['1', '2', '3']);
  await expect(shown(page, 'Total approx. 2.5 mi · 8 min')).toBeVisible();
  await expect(page.getByTestId('drag-handle')).toHaveCount(3);
  const legs = (await stopCards(page).allInnerTexts()).map(milesIn);
  expect(legs.reduce((sum, leg) => sum + leg)).toBeCloseTo(2.5);

  await pins(page).last().click();
  await expect(stopCard(page, 'Cy').locator('[aria-current=true]')).toBeInViewport();
  await expectAccessible(page);
  await expect(shown(page, 'Waiting to send')).toBeHidden();
  expect((await ok(district.advocate.get('/routes'))).items).toMatchObject([
    { name: 'North side' },
  ]);
});

test('acceptance 8: an import previews its rows, and adds those that match', async ({
  page,
  district,
}) => {
  const numbers = (await visitsAt(district, { Ana: 1, Ben: 2, Cy: 3 })).map(
    ({ student }) => student.studentNumber,
  );
  const route = await district.addRoute([]);
  await openRoute(page, district.advocate, route);
  await button(page, 'Import').click();
  await chooseCsv(page, `student_id\n${'1\n'.repeat(501)}`);
  await expect(page.getByRole('alert')).toContainText('500');
  await chooseCsv(page, ['student_id', ...numbers, '999999', numbers[0]].join('\n'));

  for (const count of ['3 matched', '1 unmatched', '1 duplicate'])
    await expect(shown(page, count)).toBeVisible();
  await expect(shown(page, 'Line 5 · None of your students has this ID.')).toBeVisible();
  await expectAccessible(page);
  await tapTwice(button(page, 'Confirm import'));
  await expectOrder(page, ['Ana', 'Ben', 'Cy']);
  await expect.poll(async () => (await routeOnServer(district, route)).stops.length).toBe(3);
});

test('acceptance 9: a route completes once both its stops are done', async ({ page, district }) => {
  const route = await district.addRoute(await visitsAt(district, { Ana: 1, Ben: 2 }), {
    started: true,
  });
  await openRoute(page, district.advocate, route);
  await nextStop(page).getByRole('button', { name: 'Arrived – mark done' }).click();
  await expect(button(page, 'Save')).toBeVisible();
  await button(page, 'Back').click();
  await expect(nextStop(page)).toContainText('Ana');

  await stopCard(page, 'Ben').getByRole('button', { name: 'Arrived – mark done' }).click();
  await recordContact(page);
  await expect(button(page, 'Complete route')).toBeDisabled();
  await nextStop(page).getByRole('button', { name: 'Arrived – mark done' }).click();
  await recordNoAnswer(page);
  await button(page, 'Complete route').click();

  await expect(shown(page, 'Completed')).toBeVisible();
  await expect.poll(async () => (await routeOnServer(district, route)).state).toBe('completed');
});

test('after a reload at the door, Save still leads to the next stop', async ({
  page,
  district,
}) => {
  const route = await district.addRoute(await visitsAt(district, { Ana: 1, Ben: 2 }), {
    started: true,
  });
  await openRoute(page, district.advocate, route);
  await nextStop(page).getByRole('button', { name: 'Arrived' }).click();
  await expect(page).toHaveURL(/outcome/);
  await page.reload();
  await recordNoAnswer(page);
  await expect(nextStop(page)).toContainText('Ben');
});

test('stops are reordered by dragging, and without it', async ({ page, district }) => {
  const [ana, ben, cy] = await visitsAt(district, { Ana: 1, Ben: 2, Cy: 3 });
  const route = await district.addRoute([ana, ben, cy]);
  await page.setViewportSize(TABLET);
  await openRoute(page, district.advocate, route);
  await expect(pins(page)).toHaveCount(3);

  const topOf = async (name) => (await stopCard(page, name).boundingBox()).y;
  const handle = stopCard(page, 'Ana').getByTestId('drag-handle');
  const target = await stopCard(page, 'Cy').getByTestId('drag-handle').boundingBox();
  // A row grows a little once picked up. The grid ignores a press until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    const width = async () => (await handle.boundingBox()).width;
    await expect.poll(width, { timeout: 3000 }).toBeGreaterThan(target.width);
  }).toPass({ timeout: 15_000 });
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 12 });
  await expect.poll(() => topOf('Cy')).toBeLessThan(target.y - 50);
  await page.mouse.up();
  await expectOrder(page, ['Ben', 'Cy', 'Ana']);

  await chooseForStop(page, 'Ana', 'Move up');
  await expectOrder(page, ['Ben', 'Ana', 'Cy']);
  await expect.poll(async () => (await topOf('Ana')) < (await topOf('Cy'))).toBe(true);
  await chooseForStop(page, 'Cy', 'Remove stop');
  await expect
    .poll(async () => (await routeOnServer(district, route)).stops.map((stop) => stop.assignmentId))
    .toEqual([ben.id, ana.id]);
});

test('Optimize order starts from the first stop without location, and from here with it', async ({
  page,
  district,
}) => {
  const route = await district.addRoute(
    await visitsAt(district, { Dev: null, Ana: 2, Ben: 5, Cy: 1 }),
  );
  await page.context().grantPermissions([]);
  await openRoute(page, district.advocate, route);
  await expect(stopCard(page, 'Dev')).toContainText('No location');

  await button(page, 'Optimize order').click();
  await expectOrder(page, ['Ana', 'Cy', 'Ben', 'Dev']);
  await expect(shown(page, /^Location permission is denied/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await expectOrder(page, ['Dev', 'Ana', 'Ben', 'Cy']);

  await standAt(page, milesNorth(6));
  await button(page, 'Optimize order').click();
  await expectOrder(page, ['Ben', 'Ana', 'Cy', 'Dev']);
  await expect(shown(page, 'Saved approx. 6.0 mi from where you are.')).toBeVisible();
  await expect(shown(page, /^Location permission is denied/)).toBeHidden();
  await button(page, 'Optimize order').click();
  await expect(shown(page, 'This is already the shortest order found.')).toBeVisible();
  expect((await routeOnServer(district, route)).start).toBeNull();
});

test('a draft warns of a visit planned twice, and can be readdressed, renamed and deleted', async ({
  page,
  district,
}) => {
  await district.addRoute(await visitsAt(district, { Ana: 1 }), { name: 'First plan' });
  const route = await district.addRoute([]);
  await openRoute(page, district.advocate, route);
  await button(page, 'Add stops').click();
  await page.getByRole('checkbox', { name: /Ana.*Already on “First plan”/ }).click();
  await expect(shown(page, '1 visit is already on another route.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add 1 stop').click();

  await chooseForStop(page, 'Ana', 'Use another address');
  await input(page, 'Address').fill('9 Far Road');
  await button(page, 'Save').click();
  await button(page, 'Route options').click();
  await button(page, 'Rename or change date').click();
  await input(page, 'Name').fill('Second plan');
  await input(page, 'Date').fill('2031-05-06');
  await button(page, 'Save').click();
  await expect
    .poll(() => routeOnServer(district, route))
    .toMatchObject({ name: 'Second plan', date: '2031-05-06', stops: [{ address: '9 Far Road' }] });

  await button(page, 'Route options').click();
  await button(page, 'Delete route').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Plan my day')).toBeVisible();
  await expect(shown(page, 'Second plan')).toBeHidden();
  await expect
    .poll(async () => (await district.advocate.get(`/routes/${route.id}`)).status)
    .toBe(404);
});

test('"Add to route" offers the open routes, or makes a new one', async ({ page, district }) => {
  const [ana] = await visitsAt(district, { Ana: 1 });
  await district.addRoute([]);
  await signIn(page, district.advocate);
  await page.getByRole('button', { name: /Ana Example/ }).click();
  await button(page, 'Add to route').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Morning round' }).click();

  await button(page, 'Add to route').click();
  await expect(shown(page, /^Already on “Morning round”/)).toBeVisible();
  await button(page, 'New route').click();
  await button(page, 'Create route').click();
  const withAna = { stops: [{ assignmentId: ana.id }] };
  await expect
    .poll(() => ok(district.advocate.get('/routes')))
    .toMatchObject({ items: [withAna, withAna] });
});

test('a coordinator reads the team’s routes and mileage, and can change neither', async ({
  page,
  district,
}) => {
  const [ana, ben, cy] = await visitsAt(district, { Ana: 1, Ben: 4, Cy: 9 });
  const route = await district.addRoute([ana, ben, cy], { started: true });
  for (const { id } of [ana, ben])
    await ok(district.advocate.patch(`/routes/${route.id}/stops/${id}`, { state: 'done' }));
  await ok(district.edit(cy, { status: 'pending_closed', closeNote: 'The family has moved' }));
  await signIn(page, district.coordinator);
  await openTab(page, 'Routes');
  await page.getByRole('button', { name: /Morning round.*Avery Sample/ }).click();

  await expect(stopCard(page, 'Cy')).toContainText('Skipped · Closed by a coordinator');
  await expect(button(page, /Complete route|Add stops|Route options|Undo/)).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Mileage').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share as CSV').click();
  expect((await download).suggestedFilename()).toMatch(/^mileage-\d{4}-\d\d\.csv$/);
  await page.getByRole('button', { name: /Avery Sample.*3\.0 mi/ }).click();
  await page.getByRole('button', { name: /2 doors approx\. 3\.0 mi/ }).click();
  await expect(shown(page, 'Door 1 to Door 2')).toBeVisible();
});

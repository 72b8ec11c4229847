import { ok } from '@porchlight/dev/testing';
import { expectAccessible, expectLargeTextToFit } from './accessibility';
import { button, choose, expect, input, shown, signIn, test } from './fixtures';
import { assignmentOnServer, openAssignment, recordNoAnswer, saveOutcome } from './outcomeForm';
import { chooseForStop, openRoute, routeOnServer, visitsAt } from './routePage';

const NOTE = 'A neighbor says they are away until Friday';
const CLOSING = { status: 'pending_closed', closeNote: 'Family left town' };

async function openDesk(browser, { coordinator }) {
  const desk = await (await browser.newContext()).newPage();
  await signIn(desk, coordinator);
  await button(desk, 'Needs attention, 1').click();
  return desk;
}

/** Records an outcome offline while `meanwhile` happens, then opens Needs attention. */
async function recordTooLate(page, district, meanwhile) {
  const visit = await district.assign();
  await openAssignment(page, district.advocate, visit);
  await page.context().setOffline(true);
  await button(page, 'Complete').click();
  await recordNoAnswer(page, NOTE);
  await button(page, 'Back').click();
  await ok(meanwhile(visit));
  await page.context().setOffline(false);
  await button(page, 'Needs attention, 1').click();
  await expect(shown(page, NOTE)).toBeVisible();
  await expect(shown(page, /A coordinator has this as a late note/)).toBeVisible();
  return visit;
}

test('a refused note can be copied, and re-entered once its assignment is reopened', async ({
  page,
  district,
}) => {
  const visit = await recordTooLate(page, district, (held) => district.edit(held, CLOSING));
  await expect(button(page, 'Re-enter')).toBeHidden();
  await expectAccessible(page);
  await expectLargeTextToFit(page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(NOTE);

  const [{ id }] = (await ok(district.coordinator.get('/late-notes'))).items;
  await ok(district.edit(visit, { status: 'assigned' }));
  await page.reload();
  await button(page, 'Re-enter').click();
  await saveOutcome(page);
  await expect(shown(page, 'Nothing needs attention')).toBeVisible();
  await expect
    .poll(() => assignmentOnServer(district, visit))
    .toMatchObject({ attempts: [{ id, notes: NOTE, result: 'no_answer' }] });
  expect((await ok(district.coordinator.get('/late-notes'))).items).toEqual([]);
});

test('a late note outlives its assignment, a discard and a dismissal', async ({
  page,
  browser,
  district,
}) => {
  const { studentId } = await recordTooLate(page, district, ({ id }) =>
    district.coordinator.delete(`/assignments/${id}`),
  );
  await expect(shown(page, /Sam Example/)).toBeHidden();
  await button(page, 'Discard').click();
  await button(page, 'Discard change').click();
  await expect(shown(page, 'Nothing needs attention')).toBeVisible();

  const call = await district.assign({ studentId, type: 'phone_call' });
  const desk = await openDesk(browser, district);
  await button(desk, 'Dismiss').click();
  await expect(shown(desk, 'Nothing needs attention')).toBeVisible();
  await choose(desk, 'Dismissed notes');
  await button(desk, 'File in history').click();
  await button(desk, /Phone call, due/).click();
  await expect(shown(desk, 'No dismissed notes')).toBeVisible();
  expect((await assignmentOnServer(district, call)).attempts).toMatchObject([
    { notes: NOTE, createdBy: district.advocate.id },
  ]);
  await desk.context().close();
});

test('a form stays open when its assignment is taken away, and its note reaches a coordinator', async ({
  page,
  browser,
  district,
}) => {
  const [visit, colleague] = await Promise.all([district.assign(), district.addUser('advocate')]);
  await openAssignment(page, district.advocate, visit);
  await button(page, 'Complete').click();
  await page.context().setOffline(true);
  await input(page, 'Notes').fill(NOTE);
  await ok(district.edit(visit, { advocateId: colleague.id }));
  await page.context().setOffline(false);
  await expect(shown(page, /your note goes to a coordinator/)).toBeVisible();
  await recordNoAnswer(page);
  await expect.poll(() => ok(district.coordinator.get('/review'))).toMatchObject({ lateNotes: 1 });

  const desk = await openDesk(browser, district);
  await expect(shown(desk, NOTE)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'File in history').click();
  await expect(shown(desk, 'Nothing needs attention')).toBeVisible();
  expect((await assignmentOnServer(district, visit)).attempts).toMatchObject([{ notes: NOTE }]);
  await desk.context().close();
});

test('a route edit is listed in words while it waits, and can be applied again if refused', async ({
  page,
  district,
}) => {
  const [ana, bo] = await visitsAt(district, { Ana: 1, Bo: 2 });
  const route = await district.addRoute([ana, bo]);
  await openRoute(page, district.advocate, route);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await chooseForStop(page, 'Ana', 'Remove');
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.goto('/pending');
  await expect(shown(page, '1. Bo Example')).toBeVisible();

  await ok(
    district.advocate.patch(`/routes/${route.id}`, { version: route.version, name: 'East' }),
  );
  await page.context().setOffline(false);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await page.goto('/attention');
  await button(page, 'Apply again').click();
  await button(page, 'Apply').click();
  await expect(shown(page, 'Nothing needs attention')).toBeVisible();
  await expect
    .poll(() => routeOnServer(district, route))
    .toMatchObject({ name: 'East', stops: [{ assignmentId: bo.id }] });
});

test('proposed details change the student only when a coordinator accepts them', async ({
  page,
  browser,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.advocate, visit);
  await button(page, 'Complete').click();
  await choose(page, 'Moved');
  await input(page, 'New address').fill('9 Other Road');
  await saveOutcome(page);
  await button(page, 'Propose a new address or phone').click();
  await button(page, 'Propose').click();
  await expect(shown(page, 'Enter a new address or phone number.')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'New phone').fill('202-555-0177');
  await button(page, 'Propose').click();
  await expect(shown(page, 'Not yet accepted')).toHaveCount(2);
  await expect(shown(page, 'Waiting to send')).toBeHidden();

  const desk = await openDesk(browser, district);
  await button(desk, 'Decline').last().click();
  await expect(shown(desk, '202-555-0177')).toBeHidden();
  await button(desk, 'Accept').click();
  await expect(shown(desk, 'Nothing needs attention')).toBeVisible();
  expect((await assignmentOnServer(district, visit)).student).toMatchObject({
    address: '9 Other Road',
    guardianPhone: visit.student.guardianPhone,
    proposals: [],
  });
  await desk.context().close();
});

test('a pin is set for the whole household from an exact position, and never from a rough one', async ({
  page,
  district,
}) => {
  const student = { address: '12 Sample Street' };
  const visits = await Promise.all([district.assign({ student }), district.assign({ student })]);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 38.1, longitude: -121.1, accuracy: 900 });
  await openAssignment(page, district.advocate, visits[0]);
  await button(page, 'Set the pin from my position').click();
  await button(page, 'Set pin here').click();
  await expect(shown(page, /not exact enough/)).toBeVisible();

  await page.context().setGeolocation({ latitude: 38, longitude: -121, accuracy: 8 });
  await button(page, 'Set pin here').click();
  for (const visit of visits) {
    await expect
      .poll(() => assignmentOnServer(district, visit))
      .toMatchObject({ student: { lat: 38, lng: -121, pinPlaced: true } });
  }
});

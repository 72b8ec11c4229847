import { ok } from '@porchlight/dev/testing';
import { button, expect, input, openTab, shown, signIn, test } from './fixtures';
import { assignmentOnServer, openAssignment, recordContact, recordNoAnswer } from './outcomeForm';
import { addStops, expectOrder, milesNorth, nextStop, standAt, visitsAt } from './routePage';

const BANNER = /^Offline\./;

const worksOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function signOut(page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('acceptance 10: an outcome saved offline is pending until the network returns', async ({
  page,
  context,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.advocate, visit);
  await context.setOffline(true);
  await expect(shown(page, BANNER)).toBeVisible();
  await button(page, 'Complete').click();
  await recordContact(page);
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(shown(page, '1 pending change')).toBeVisible();
  expect((await assignmentOnServer(district, visit)).status).toBe('assigned');

  await context.setOffline(false);
  await expect(shown(page, '0 pending changes')).toBeVisible();
  await expect(shown(page, BANNER)).toHaveCount(0);
  expect((await assignmentOnServer(district, visit)).status).toBe('completed');
});

test('a twelve-stop day wholly offline, with a reload, ends in one late note and no other conflict', async ({
  page,
  context,
  district,
}) => {
  test.slow();
  const names = 'Ana Ben Cyd Dev Eli Fay Gus Hal Ivy Jon Kim Lou'.split(' ');
  const visits = await visitsAt(
    district,
    Object.fromEntries(names.map((name, index) => [name, 12 - index])),
  );
  const nearestFirst = names.toReversed();
  await standAt(page, milesNorth(0));
  await signIn(page, district.advocate);
  await expect(shown(page, 'Ana Example')).toBeVisible();
  await worksOffline(page);
  await context.setOffline(true);

  await openTab(page, 'Routes');
  await button(page, 'New route').click();
  await input(page, 'Name').fill('No signal');
  await button(page, 'Create route').click();
  await addStops(
    page,
    names.map((name) => `${name} Example`),
  );
  await button(page, 'Optimize order').click();
  await expectOrder(page, nearestFirst);
  await button(page, 'Start').click();

  const closing = { status: 'pending_closed', closeNote: 'Family left town' };
  await ok(district.edit(visits[names.indexOf('Dev')], closing));
  for (const [index, name] of nearestFirst.entries()) {
    if (name === 'Fay') await page.reload();
    await expect(nextStop(page)).toContainText(`${name} Example`);
    await nextStop(page)
      .getByRole('button', { name: name === 'Hal' ? 'Skip' : 'Arrived' })
      .click();
    if (name !== 'Hal') await (index % 3 ? recordNoAnswer : recordContact)(page, `At ${name}’s`);
  }
  await button(page, 'Complete route').click();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(shown(page, /^1\d pending changes$/)).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, '0 pending changes')).toBeVisible();
  await openTab(page, 'Assignments');
  await button(page, 'Needs attention, 1').click();
  await expect(shown(page, 'At Dev’s')).toBeVisible();

  expect((await ok(district.coordinator.get('/late-notes'))).items).toMatchObject([
    { attempt: { notes: 'At Dev’s' } },
  ]);
  const stops = visits.map(({ id }, index) => ({
    assignmentId: id,
    state: names[index] === 'Hal' ? 'skipped' : 'done',
  }));
  expect((await ok(district.advocate.get('/routes'))).items).toMatchObject([
    { state: 'completed', stops: stops.toReversed() },
  ]);
  const records = await Promise.all(visits.map((visit) => assignmentOnServer(district, visit)));
  expect(records.map(({ attempts }) => attempts.map(({ notes }) => notes))).toEqual(
    names.map((name) => (['Hal', 'Dev'].includes(name) ? [] : [`At ${name}’s`])),
  );
});

test('two tabs share one queue, and signing out of one signs out both', async ({
  page,
  context,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.advocate, visit);
  const other = await context.newPage();
  // Together, so that both want to refresh the one cookie.
  await Promise.all([page.reload(), other.goto(page.url())]);
  const tabs = [page, other];
  for (const tab of tabs) await button(tab, 'Complete').click();

  await context.setOffline(true);
  await Promise.all(tabs.map((tab, index) => recordNoAnswer(tab, `From tab ${index}`)));
  for (const tab of tabs) await expect(shown(tab, /^From tab \d$/)).toHaveCount(2);
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(shown(page, '2 pending changes')).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, '0 pending changes')).toBeVisible();
  const { attempts } = await assignmentOnServer(district, visit);
  expect(attempts.map(({ notes }) => notes).sort()).toEqual(['From tab 0', 'From tab 1']);

  await signOut(page);
  await expect(button(other, 'Sign in')).toBeVisible();
});

test('a browser holds no readable record, key or token, and can sign out offline', async ({
  page,
  context,
  district,
}) => {
  await district.assign({ student: { lastName: 'Quillfeather' } });
  await signIn(page, district.advocate);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage) + document.cookie);
  await expect.poll(stored).toContain('cache/assignments');
  expect(await stored()).not.toMatch(/Quillfeather|accessToken|porchlight_refresh/);
  const extractable = await page.evaluate(async () => {
    const answer = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await answer(indexedDB.open('porchlight'));
    const keys = await answer(database.transaction('keys').objectStore('keys').getAll());
    return keys.map((key) => key.extractable);
  });
  expect(extractable).toEqual([false]);

  await worksOffline(page);
  await context.setOffline(true);
  await signOut(page);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await stored()).not.toContain('cache/');
  const sessions = async () => (await ok(district.advocate.get('/auth/sessions'))).items;
  expect(await sessions()).toHaveLength(2);
  await context.setOffline(false);
  await expect.poll(sessions).toHaveLength(1);
});

test('a browser that has lost its key says that unsent work cannot be read', async ({
  page,
  district,
}) => {
  await openAssignment(page, district.advocate, await district.assign());
  await button(page, 'Complete').click();
  await recordContact(page);
  await page.goto('/api/health');
  await page.evaluate(
    () => new Promise((done) => (indexedDB.deleteDatabase('porchlight').onsuccess = () => done())),
  );

  await signIn(page, district.advocate);
  await page.goto('/attention');
  await expect(shown(page, 'Some changes may not have been sent')).toBeVisible();
  await button(page, 'Dismiss').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(shown(page, 'Nothing needs attention')).toBeVisible();
});

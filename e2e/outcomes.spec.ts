import { expectAccessible } from './accessibility';
import { button, choose, expect, input, shown, test } from './fixtures';
import {
  answer,
  assignmentOnServer,
  openAssignment,
  recordContact,
  recordNoAnswer,
  saveOutcome,
} from './outcomeForm';

test('acceptance 3: contact completes a call, and shows in its history', async ({
  page,
  district,
}) => {
  const call = await district.assign({ type: 'phone_call' });
  await openAssignment(page, district.advocate, call);
  await expect(button(page, 'Add to route')).toBeHidden();
  await button(page, 'Complete').click();
  await answer(page, 'Contact made', 'Yes');
  await button(page, 'Save').click();
  await expect(shown(page, 'Person contacted is required.')).toBeVisible();
  await expect(shown(page, 'Absence reason is required.')).toBeVisible();
  await answer(page, 'Follow-up needed', 'Yes');
  await input(page, 'Follow-up date').fill('2041-03-05');
  await expectAccessible(page);
  await recordContact(page, 'Back on Monday');

  for (const text of [
    'Completed',
    'Spoke with Mother · Illness',
    'Back on Monday',
    'Follow-up Mar 5',
    /^Received /,
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  expect(await assignmentOnServer(district, call)).toMatchObject({
    status: 'completed',
    followUpDate: '2041-03-05',
  });
});

test('acceptance 4: no contact keeps a visit Assigned with one attempt, even on a double tap', async ({
  page,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.advocate, visit);
  await page.context().setOffline(true);
  await button(page, 'Complete').click();
  await answer(page, 'Contact made', 'No');
  await expect(shown(page, 'Voicemail')).toBeHidden();
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(shown(page, 'Saved on this device, waiting to send')).toHaveCount(1);
  await expect(shown(page, /^Received /)).toBeHidden();

  await page.context().setOffline(false);
  for (const text of [/^Received /, 'Assigned', '1 attempt'])
    await expect(shown(page, text)).toBeVisible();
  expect(await assignmentOnServer(district, visit)).toMatchObject({
    status: 'assigned',
    attemptCount: 1,
  });
});

test('a draft comes back whole after a restart, for its own student only, until it is saved', async ({
  page,
  district,
}) => {
  const [visit, other] = await Promise.all([district.assign(), district.assign()]);
  const notes = 'The bus comes before anyone is up. '.repeat(43);
  await openAssignment(page, district.advocate, visit);
  await button(page, 'Complete').click();
  await answer(page, 'Contact made', 'Yes');
  await choose(page, 'Pat Example');
  await input(page, 'Absence reason').selectOption('Transportation');
  await input(page, 'Notes').fill(notes);
  await button(page, 'Back').click();
  await button(page, 'Continue').click();
  await expect(input(page, 'Notes')).toHaveValue(notes);
  await expect(page).toHaveURL(/\/outcome/);

  await page.goto(`/assignments/${other.id}/outcome`);
  await expect(input(page, 'Notes')).toHaveValue('');
  await page.goto(`/assignments/${visit.id}/outcome`);
  await expect(input(page, 'Notes')).toHaveValue(notes);
  await expect(input(page, 'Person contacted')).toHaveValue('Pat Example');
  await expect(input(page, 'Absence reason')).toHaveValue('transportation');
  await saveOutcome(page);

  await page.goto(`/assignments/${visit.id}/outcome`);
  await expect(input(page, 'Notes')).toHaveValue('');
  await expect
    .poll(() => assignmentOnServer(district, visit))
    .toMatchObject({ attempts: [{ notes }] });
});

test('when storage fails the form stays open, says so and can be saved later', async ({
  page,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.advocate, visit);
  await button(page, 'Complete').click();
  await choose(page, 'No answer');
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk failed.');
    };
  });
  await input(page, 'Notes').fill('Blue door');
  await expect(shown(page, /cannot keep a draft/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /Free up some space/)).toBeVisible();

  await setItem.evaluate((working) => void (Storage.prototype.setItem = working));
  await saveOutcome(page);
  await expect
    .poll(() => assignmentOnServer(district, visit))
    .toMatchObject({ attempts: [{ notes: 'Blue door' }] });
});

test('one form covers the ticked siblings, and keeps each note with its child', async ({
  page,
  district,
}) => {
  const [sam, ana, bo] = await Promise.all(
    ['Sam', 'Ana', 'Bo'].map((firstName) =>
      district.assign({ student: { firstName, lastName: 'Example', address: '12 Sample Street' } }),
    ),
  );
  await openAssignment(page, district.advocate, sam);
  await button(page, 'Complete').click();
  await page.getByRole('checkbox', { name: 'Ana Example' }).click();
  await answer(page, 'Contact made', 'Yes');
  await button(page, 'Save').click();
  await expect(shown(page, 'Absence reason is required.')).toHaveCount(2);
  await input(page, 'Absence reason for Ana Example').selectOption('Housing');
  await expectAccessible(page);
  await recordContact(page, 'Sam has asthma');
  await expect(shown(page, /^Received /)).toBeVisible();

  const histories = await Promise.all(
    [sam, ana, bo].map(async (visit) => (await assignmentOnServer(district, visit)).attempts),
  );
  const doorId = histories[0][0].id;
  expect(histories).toMatchObject([
    [{ doorId, absenceReason: 'illness', notes: 'Sam has asthma' }],
    [{ doorId, absenceReason: 'housing', notes: '' }],
    [],
  ]);
});

test('warnings come before Navigate and Call, and a call leads to the form', async ({
  page,
  district,
}) => {
  const student = {
    address: '12 Elm & Oak #4',
    guardianPhone: '202-555-0100 x12 / 202-555-0111',
    safetyNote: { text: 'Loose dog', date: '2025-01-06' },
    contacts: [{ name: 'Lee Example', phone: '202-555-0199', doNotContact: true }],
  };
  const visit = await district.assign({ student });
  await openAssignment(page, district.advocate, visit);
  const opened = await page.evaluateHandle(() => {
    const urls = [];
    window.open = (url) => void urls.push(url);
    // Chromium would ask which app dials, and ignore every click from the moment that it asks.
    navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });
  const dialog = page.getByRole('dialog');
  await button(page, 'Navigate').click();
  await expect(dialog).toContainText('Loose dog');
  expect(await opened.jsonValue()).toEqual([]);
  await button(page, 'Open maps').click();
  await expect(dialog).toBeHidden();
  expect(new URL((await opened.jsonValue())[0]).searchParams.get('destination')).toBe(
    student.address,
  );

  await button(page, 'Call').click();
  await expect(dialog).toContainText(/Loose dog.*Do not contact.*Lee Example/);
  await expect(dialog.getByRole('button', { name: /555/ })).toContainText(['0100 ext. 12', '0111']);
  await expectAccessible(page);
  await dialog.getByRole('button', { name: /0111/ }).click();
  await button(page, 'Record outcome').click();
  expect((await opened.jsonValue())[1]).toBe('tel:2025550111');
  await choose(page, 'Voicemail');
  await saveOutcome(page);
  await expect
    .poll(() => assignmentOnServer(district, visit))
    .toMatchObject({ attempts: [{ result: 'voicemail', byPhone: true }] });
});

test('an attempt is corrected and then voided, and its earlier words stay', async ({
  page,
  district,
}) => {
  const visit = await district.assign();
  await openAssignment(page, district.advocate, visit);
  await page.context().setOffline(true);
  await button(page, 'Complete').click();
  await recordContact(page, 'Back on Monday');

  await button(page, /^Correct the attempt/).click();
  await input(page, 'Notes').fill('Back on Tuesday');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'Reason is required.')).toBeVisible();
  await input(page, 'Reason for the correction').fill('Misheard');
  await button(page, 'Save correction').click();
  for (const text of ['Earlier version', 'Back on Monday', 'Back on Tuesday'])
    await expect(shown(page, text)).toBeVisible();

  await button(page, /^Correct the attempt/).click();
  await input(page, 'Reason for the correction').fill('Wrong child');
  await button(page, 'Void').click();
  await expect(shown(page, /goes back to Assigned/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Void attempt').click();
  for (const text of ['Assigned', 'Voided', '0 attempts'])
    await expect(shown(page, text)).toBeVisible();
  await button(page, 'Complete').click();
  await recordNoAnswer(page);

  await page.context().setOffline(false);
  await expect
    .poll(() => assignmentOnServer(district, visit))
    .toMatchObject({
      status: 'assigned',
      attempts: [
        { voided: true, revisions: [{ reason: 'Misheard' }, { reason: 'Wrong child' }] },
        { result: 'no_answer' },
      ],
    });
});

test('an afternoon time can be typed on the day that the clocks go forward', async ({
  page,
  district,
}) => {
  await openAssignment(page, district.advocate, await district.assign());
  await button(page, 'Complete').click();
  await input(page, 'Attempt date and time: date').fill('2026-03-08');
  const time = input(page, 'Attempt date and time: time');
  await time.fill('09:00');
  await time.blur();
  await time.pressSequentially('0230P');
  await expect(time).toHaveValue('14:30');
});

test('the form takes the focus, though it loads its draft first', async ({ page, district }) => {
  await openAssignment(page, district.advocate, await district.assign());
  await button(page, 'Complete').press('Enter');
  await expect(button(page, 'Save')).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
});

import { readFile } from 'node:fs/promises';
import { ok, today } from '@porchlight/dev/testing';
import { addDays } from '@porchlight/domain';
import { expectAccessible } from './accessibility';
import { button, choose, expect, input, openTab, shown, signIn, test } from './fixtures';
import { recordContact, recordNoAnswer } from './outcomeForm';
import {
  chooseForStop,
  expectOrder,
  milesNorth,
  nextStop,
  openRoute,
  pins,
  routeOnServer,
  standAt,
  stopCard,
  visitAt,
  visitsAt,
} from './routePage';
import { SMALL_PHONE } from './viewports';

test.use({ viewport: SMALL_PHONE });

async function tapsDuring(page, work) {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });
  await work();
  return taps.evaluate(({ count }) => count);
}

test('a day from planning to mileage, half of it offline, with three taps at a door', async ({
  page,
  context,
  district,
}) => {
  const home = { address: '12 Elm Street', homeLanguage: 'Spanish' };
  const ana = await visitAt(district, 'Ana', 1, home, { dueDate: addDays(today(), -3) });
  const ben = await visitAt(district, 'Ben', 1.2, {
    address: '12 Elm St, Springfield, CA 95814',
    safetyNote: { text: 'Dog in the yard', date: today() },
  });
  const [cy, dev, eli, fay] = await visitsAt(district, { Cy: 2, Dev: 3, Eli: 4, Fay: 5 });
  const onCard = (name: string) => nextStop(page).getByRole('button', { name });

  await test.step('plan, with signal', async () => {
    await standAt(page, milesNorth(0));
    await signIn(page, district.advocate);
    await openTab(page, 'Routes');
    await button(page, 'Plan my day').click();
    await choose(page, '12');
    await expect(shown(page, /^6 visits, 1 overdue/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Create route').click();
    await button(page, 'Optimize order').click();
    await expectOrder(page, ['Ana Example, Ben Example', 'Cy', 'Dev', 'Eli', 'Fay']);
    await expect(pins(page)).toHaveCount(5);

    await button(page, 'Start point Not set').click();
    await expectAccessible(page);
    await button(page, 'Where I am now').click();
    await button(page, 'Return point Not set').click();
    await button(page, /^Same as the start/).click();
    await button(page, 'Start').click();
  });

  await test.step('nobody answers for two siblings', async () => {
    for (const fact of ['12 Elm Street', 'Pat Example', 'Spanish', 'Dog in the yard']) {
      await expect(nextStop(page)).toContainText(fact);
    }
    await expect(onCard('Arrived')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    const taps = await tapsDuring(page, async () => {
      await onCard('Arrived').click();
      await expect(page.getByRole('radio', { name: 'No answer' })).toBeInViewport();
      await recordNoAnswer(page);
      await expect(nextStop(page)).toContainText('Cy');
    });
    expect(taps).toBe(3);
    await expect(shown(page, 'Waiting to send')).toHaveCount(0);
  });

  await test.step('carry on without signal', async () => {
    await context.setOffline(true);
    await onCard('Skip').click();
    await expect(nextStop(page)).toContainText('Dev');
    await stopCard(page, 'Cy').getByRole('button', { name: 'Undo' }).click();
    await expect(nextStop(page)).toContainText('Cy');

    await chooseForStop(page, 'Fay', 'Go here next');
    await expect(nextStop(page)).toContainText('Fay');
    await stopCard(page, 'Fay').getByRole('button', { name: 'Arrived' }).click();
    await recordContact(page);
    await expect(shown(page, 'Next stop')).toBeInViewport();
    await expect(stopCard(page, 'Fay')).toContainText('Waiting to send');

    await standAt(page, milesNorth(5));
    await button(page, 'Optimize order from here').click();
    await expectOrder(page, ['Ana', 'Fay', 'Eli', 'Dev', 'Cy']);
    await onCard('Skip').click();
    await expect(nextStop(page)).toContainText('Dev');
    await button(page, 'Move the rest to another day').click();
    await button(page, 'Move 2 stops').click();
    await button(page, 'Complete route').click();
    await expect(shown(page, 'Completed')).toBeVisible();
  });

  await test.step('share the mileage, still offline', async () => {
    await button(page, 'Back').click();
    await button(page, 'Mileage').click();
    await expect(shown(page, '10.0')).toBeVisible();
    await expect(shown(page, '2 doors visited')).toBeVisible();
    const download = page.waitForEvent('download');
    await button(page, 'Share as CSV').click();
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv.match(/\d+\.\d,yes/g)).toEqual(['1.0,yes', '4.0,yes', '5.0,yes']);
    expect(csv).not.toMatch(/Example|Street/);
  });

  await test.step('everything reaches the server', async () => {
    await context.setOffline(false);
    const stop = ({ id }, state) => ({ assignmentId: id, state });
    await expect
      .poll(() => ok(district.advocate.get('/routes')))
      .toMatchObject({
        items: [
          {
            state: 'draft',
            start: milesNorth(0),
            stops: [stop(dev, 'pending'), stop(cy, 'pending')],
          },
          {
            state: 'completed',
            stops: [stop(ana, 'done'), stop(ben, 'done'), stop(fay, 'done'), stop(eli, 'skipped')],
          },
        ],
      });
    const records = await Promise.all(
      [ana, ben, fay].map(({ id }) => ok(district.advocate.get(`/assignments/${id}`))),
    );
    expect(records.map(({ status, attemptCount }) => `${status} ${attemptCount}`)).toEqual([
      'assigned 1',
      'assigned 1',
      'completed 1',
    ]);
  });
});

test('a stop takes the time entered, and is done by an outcome from the assignment’s page too', async ({
  page,
  district,
}) => {
  const [ana, ben] = await visitsAt(district, { Ana: 1, Ben: 2 });
  const route = await district.addRoute([ana, ben], { started: true });
  await openRoute(page, district.advocate, route);
  await nextStop(page).getByRole('button', { name: 'Arrived' }).click();
  await input(page, 'Attempt date and time: date').fill('2025-03-12');
  await input(page, 'Attempt date and time: time').fill('10:00');
  await recordNoAnswer(page);
  await chooseForStop(page, 'Ben', 'Open the assignment');
  await button(page, 'Complete').click();
  await recordNoAnswer(page);
  await expect
    .poll(() => routeOnServer(district, route))
    .toMatchObject({ stops: [{ arrivedAt: '2025-03-12T17:00:00.000Z' }, { state: 'done' }] });
});

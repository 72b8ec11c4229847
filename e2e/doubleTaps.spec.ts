import type { Locator } from '@playwright/test';
import { button, choose, expect, signIn, test } from './fixtures';
import { chooseCsv, nextStop, openRoute, routeOnServer, visitsAt } from './routePage';
import { TABLET } from './viewports';

test.use({ hasTouch: true });

const GAP_SECONDS = 0.18;

/** The second half waits for what comes next, but is stamped as if the page had been quick. */
async function pressTwice(pointer: string, control: Locator, next: Locator) {
  const devtools = await control.page().context().newCDPSession(control.page());
  await control.scrollIntoViewIfNeeded();
  const box = await control.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  // Or the first half would itself follow the last click too closely.
  await control.page().waitForTimeout(500);
  const started = Date.now() / 1000;
  async function press(clickCount: number, timestamp: number) {
    if (pointer === 'mouse') {
      for (const type of ['mousePressed', 'mouseReleased'] as const)
        await devtools.send('Input.dispatchMouseEvent', {
          type,
          ...point,
          button: 'left',
          clickCount,
        });
      return;
    }
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.05,
    });
  }
  await press(1, started);
  await expect(next).toBeEnabled();
  const click = await next.evaluateHandle((element) => {
    const heard = { landed: false };
    element.addEventListener('click', () => (heard.landed = true));
    return heard;
  });
  await press(2, started + GAP_SECONDS);
  await expect.poll(() => click.jsonValue()).toEqual({ landed: true });
}

for (const pointer of ['finger', 'mouse']) {
  test(`pressed twice by ${pointer}, a button leaves the one that follows it alone`, async ({
    page,
    district,
  }) => {
    const visits = await visitsAt(district, { Ana: 1, Ben: 1.01 });
    const route = await district.addRoute([]);
    await openRoute(page, district.advocate, route);
    await button(page, 'Import').click();
    await chooseCsv(
      page,
      ['student_id', ...visits.map(({ student }) => student.studentNumber)].join('\n'),
    );
    await pressTwice(pointer, button(page, 'Confirm import'), button(page, 'Start'));
    await button(page, 'Start').click();

    const skip = (name) =>
      nextStop(page).filter({ hasText: name }).getByRole('button', { name: 'Skip' });
    await pressTwice(pointer, skip('Ana'), skip('Ben'));
    await nextStop(page).getByRole('button', { name: 'Arrived' }).click();
    await choose(page, 'No answer');
    await pressTwice(pointer, button(page, 'Save'), button(page, 'Complete route'));

    await expect
      .poll(() => routeOnServer(district, route))
      .toMatchObject({ stops: [{ state: 'skipped' }, { state: 'done' }] });
    await expect(button(page, 'Complete route')).toBeEnabled();
  });
}

test('a double tap that closes a sheet opens no row beneath it', async ({ page, demo }) => {
  await page.setViewportSize(TABLET);
  await signIn(page, demo.coordinator);
  await button(page, 'Filters').click();
  await pressTwice('finger', button(page, 'Apply filters'), page.getByRole('rowgroup'));
  await expect(page.getByRole('group', { name: 'Open assignment' })).toHaveCount(0);
});

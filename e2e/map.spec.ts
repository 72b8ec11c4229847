import { freePort, ok, signInAt, spawnServer } from '@porchlight/dev/testing';
import { routerPids } from '@porchlight/dev/testing/routers';
import { townAddresses, writeTown } from '@porchlight/dev/town/index';
import { haversineMeters } from '@porchlight/domain';
import mapColors from '../app/src/platform/map/mapColors.json' with { type: 'json' };
import palette from '../app/src/theme/palette.json' with { type: 'json' };
import { expectAccessible } from './accessibility';
import { test as base, button, expect, input, shown, signIn } from './fixtures';
import { openRoute, pins, routeOnServer } from './routePage';
import { TABLET } from './viewports';

const HOUSES = townAddresses();
const CREDIT = '© OpenStreetMap contributors';

const test = base.extend({
  async district({ district, production }, provide) {
    const town = await writeTown(production.env.DATA_DIR);
    await production.admin(['import-map', '--district', district.id, town]);
    await provide(district);
  },
});

/** Two doors with roads between them, siblings at the second, and a third far off the map. */
async function addRoute(district) {
  const homes = [HOUSES[100], HOUSES[1500], HOUSES[1500]].map(({ address }) => ({ address }));
  const students = [...homes, { lat: 43.66, lng: -120.42 }];
  const route = await district.addRoute(
    await Promise.all(students.map((student) => district.assign({ student }))),
  );
  await expect
    .poll(async () => (await routeOnServer(district, route)).stops[1].approximate)
    .toBe(false);
  return route;
}

async function pixelsColored(page, color: string, options = {}) {
  const screenshot = (await page.screenshot(options)).toString('base64');
  return page.evaluate(
    async ([png, wanted]) => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0))]),
      );
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      canvas.fillStyle = wanted;
      canvas.fillRect(0, 0, 1, 1);
      const pixels = new Uint32Array(
        canvas.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      return pixels.filter((pixel) => pixel === pixels[0]).length;
    },
    [screenshot, color],
  );
}

test('acceptance 7: pins lie on the district’s own streets, and move with them', async ({
  page,
  district,
}) => {
  const route = await addRoute(district);
  await page.setViewportSize(TABLET);
  await openRoute(page, district.advocate, route);
  await expect
    .poll(() => pixelsColored(page, mapColors.light.water), { timeout: 60_000 })
    .toBeGreaterThan(1000);
  await expect(shown(page, CREDIT)).toBeVisible();
  await expect(pins(page)).toHaveText(['1', '2–3', '4']);

  const siblings = button(page, 'Stops 2 and 3');
  await siblings.press('Enter');
  await expect(siblings).toHaveAttribute('aria-current', 'true');
  await expectAccessible(page);

  const { y } = await siblings.boundingBox();
  await page.getByRole('region', { name: 'Route map' }).press('ArrowDown');
  await expect.poll(async () => (await siblings.boundingBox()).y).toBeCloseTo(y - 100, 0);
  for (let step = 0; step < 2; step++) await button(page, 'Zoom in').click();
  await expect(pins(page)).toHaveText(['2–3']);
  await button(page, 'Reset the view').click();
  await expect(pins(page)).toHaveCount(3);
});

test('without WebGL the pins and the line still draw', async ({ page, district }) => {
  const route = await addRoute(district);
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await openRoute(page, district.advocate, route);
  await page.waitForLoadState('networkidle');

  await expect(pins(page)).toHaveText(['1', '2–3', '4']);
  const lines = page.getByTestId('map-lines').locator('polyline');
  await expect(lines).toHaveCount(2);
  await expect(lines.first()).not.toHaveAttribute('stroke-dasharray');
  await expect(lines.last()).toHaveAttribute('stroke-dasharray');
  await expect(shown(page, CREDIT)).toBeHidden();
});

test('offline the pins and the line still draw, and the streets return with the network', async ({
  page,
  context,
  district,
}) => {
  await page.setViewportSize(TABLET);
  await openRoute(page, district.advocate, await addRoute(district));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();

  await expect(pins(page)).toHaveText(['1', '2–3', '4']);
  const map = page.getByRole('region', { name: 'Route map' });
  await expect(page.getByTestId('map-lines').locator('polyline')).toHaveCount(0);
  const withoutPins = { clip: await map.boundingBox(), mask: [pins(page)] };
  await expect
    .poll(() => pixelsColored(page, palette.light.accent, withoutPins))
    .toBeGreaterThan(300);

  await context.setOffline(false);
  await expect
    .poll(() => pixelsColored(page, mapColors.light.water), { timeout: 60_000 })
    .toBeGreaterThan(1000);
});

test('a pin can be placed by a tap, by an address, or by keyboard', async ({ page, district }) => {
  const { id } = await district.addStudent({ address: '9 Unmapped Way' });
  const neighbor = HOUSES[700];
  await signIn(page, district.coordinator);
  await page.goto(`/students/${id}`);
  await button(page, 'Place pin').click();
  await expect(button(page, 'Save pin')).toBeDisabled();

  const map = page.getByRole('region', { name: 'Map for placing the pin' });
  await map.click();
  await expect(page.getByRole('img', { name: 'Pin' })).toBeVisible();

  const search = input(page, 'Address or coordinates');
  await search.fill('9 Unmapped Way');
  await search.press('Enter');
  await expect(shown(page, /not on the map/)).toBeVisible();
  await expectAccessible(page);
  await search.fill(neighbor.address);
  await search.press('Enter');
  await expect(page.getByText(`The pin is at ${neighbor.lat.toFixed(5)}`)).toBeVisible();

  await map.press('ArrowUp');
  await map.press('Enter');
  await button(page, 'Save pin').press('Enter');
  await expect(map).toBeHidden();
  const student = await ok(district.coordinator.get(`/students/${id}`));
  expect(student.pinPlaced).toBe(true);
  expect(student.lat).toBeGreaterThan(neighbor.lat);
  expect(haversineMeters(student, neighbor)).toBeLessThan(100);
});

test('a second server shares the map, and its router dies with it', async ({
  production,
  district,
}) => {
  const port = await freePort();
  const second = await spawnServer({ ...production.env, PORT: String(port) });
  try {
    const advocate = await signInAt(`http://127.0.0.1:${port}`, district.advocate.email);
    const table = await ok(advocate.post('/geo/matrix', { points: [HOUSES[0], HOUSES[900]] }));
    expect(table.approximate).toBe(false);
    expect(routerPids(district.id)).toHaveLength(1);
  } finally {
    await second.stop('SIGKILL');
  }
  await expect.poll(() => routerPids(district.id)).toEqual([]);
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { button, expect, shown, signIn, test } from './fixtures';

const isInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('it can be installed, and opens a deep link with no signal', async ({
  page,
  context,
  district,
}) => {
  const { id, referralReason } = await district.assign();
  await signIn(page, district.advocate);
  await expect(shown(page, 'Sam Example1001')).toBeVisible();
  await isInstalled(page);
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await devtools.send('Page.getAppManifest')).manifest).toMatchObject({
    name: 'Porchlight',
  });

  await context.setOffline(true);
  await page.goto(`/assignments/${id}`);
  await expect(shown(page, referralReason)).toBeVisible();
  await expect(shown(page, /^Offline/)).toBeVisible();
  const cached = await page.evaluate(async () =>
    (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => url),
  );
  expect(cached.filter((url) => url.includes('/api/'))).toEqual([]);
});

test('it offers a new release, and runs it after a reload', async ({ page, production }) => {
  let release = 'first';
  // Stands for an upgrade: the same build, with the release's name in its page and its worker.
  const front = createServer(async ({ url }, reply) => {
    const built = await fetch(production.url + url);
    const body = Buffer.from(await built.arrayBuffer())
      .toString('latin1')
      .replace('<html ', `<html data-release="${release}" `)
      .replace('"index.html",revision:"', `$&${release}`);
    reply
      .writeHead(built.status, { 'content-type': built.headers.get('content-type') })
      .end(body, 'latin1');
  }).listen(0, '127.0.0.1');
  await once(front.unref(), 'listening');

  await page.goto(`http://127.0.0.1:${front.address().port}`);
  await isInstalled(page);
  await page.getByLabel('Email').click();
  release = 'second';
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(button(page, 'Reload')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'first');
  await button(page, 'Reload').click();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
  front.close();
});

import { filledIn, PAGE_TOUR } from '@porchlight/dev/testing/pageTour';
import { tourValues } from '@porchlight/dev/testing/tourValues';
import { expectAccessible, expectLargeTextToFit } from './accessibility';
import { expect, signIn, test } from './fixtures';
import { PHONE, TABLET } from './viewports';

test.describe.configure({ mode: 'parallel', timeout: 400_000 });

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  for (const [role, stops] of Object.entries(PAGE_TOUR)) {
    test(`every ${role} page is accessible on a ${device}`, async ({ page, demo, production }) => {
      const values = await tourValues(production.url);
      await page.setViewportSize(viewport);
      if (demo[role]) await signIn(page, demo[role]);
      for (const [name, path, words] of stops) {
        await test.step(name, async () => {
          await page.goto(`/${filledIn(path, values)}`);
          await expect(
            page.getByText(filledIn(words, values)).filter({ visible: true }).first(),
          ).toBeVisible();
          await expectAccessible(page);
          await expectLargeTextToFit(page);
        });
      }
    });
  }
}

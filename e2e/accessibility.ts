import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS =
  'input, select, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
const SMALLEST_TARGET = 44;

async function violations(page: Page) {
  const results = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA).analyze();
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function smallTargets(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], smallest) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < smallest)
          .map((control) => control.ariaLabel ?? control.innerText),
      SMALLEST_TARGET,
    );
}

/** Checks what is on the screen now, in both themes. It polls, since colours are off mid-fade. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html.dark')).toHaveCount(Number(colorScheme === 'dark'));
    await expect.poll(() => violations(page), `${page.url()}, ${colorScheme}`).toEqual([]);
  }
  expect(await smallTargets(page), `Targets under 44 points on ${page.url()}`).toEqual([]);
}

function textOffTheSide() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
    .filter(
      (text) =>
        text.offsetWidth > 0 && !text.closest('[aria-hidden=true]') && !scrollsSideways(text),
    )
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 1)
    .map((text) => text.innerText);
}

export async function expectLargeTextToFit(page: Page) {
  const style = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect.poll(() => page.evaluate(textOffTheSide), `200% text on ${page.url()}`).toEqual([]);
  await style.evaluate((element: HTMLElement) => element.remove());
}

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { NAME_STARTS } from '@porchlight/dev/seed/words';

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

/** Runs in the page. An ellipsis is deliberate, and a surname or an email address may break. */
export function wordsThatDoNotFit(nameStarts: string[] = []) {
  function isCutOff(word: DOMRect, element: Element, [overflow, start, end]: string[]) {
    const clipping = getComputedStyle(element)[overflow];
    if (/auto|scroll/.test(clipping) || !element.parentElement) return false;
    const box = element.getBoundingClientRect();
    const spills = word[start] < box[start] - 2 || word[end] > box[end] + 2;
    if (spills && clipping === 'hidden') return true;
    return isCutOff(word, element.parentElement, [overflow, start, end]);
  }

  const faults = new Set<string>();
  for (const field of document.querySelectorAll('input, select, textarea')) {
    if (field.getBoundingClientRect().right > innerWidth) faults.add(`Cut off: ${field.ariaLabel}`);
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const element = text.parentElement;
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') continue;
    for (const { 0: word, index } of text.textContent.matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const box = range.getBoundingClientRect();
      const isCut =
        isCutOff(box, element, ['overflowX', 'left', 'right']) ||
        isCutOff(box, element, ['overflowY', 'top', 'bottom']);
      if (isCut) faults.add(`Cut off: ${text.textContent}`);
      const mayBreak =
        /\S{16}/.test(element.textContent) || nameStarts.some((start) => word.startsWith(start));
      if (range.getClientRects().length > 1 && !mayBreak) faults.add(`Broken: ${word}`);
    }
  }
  return [...faults];
}

/** Changes the browser's own setting, as a person would. */
export async function setTextSize(page: Page, percent: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
  // Chromium tells a page's media queries of the change only when the window is next resized.
  const { width, height } = page.viewportSize();
  for (const nudge of [1, 0]) {
    await page.setViewportSize({ width, height: height + nudge });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function expectLargeTextToFit(page: Page) {
  // At 200% a tablet has the phone's layout, so its own is tried at 150%.
  for (const percent of [150, 200]) {
    await setTextSize(page, percent);
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(wordsThatDoNotFit, NAME_STARTS), `${percent}% on ${page.url()}`)
      .toEqual([]);
  }
  await setTextSize(page, 100);
}

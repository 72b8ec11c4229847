import { Virtualizer } from '@tanstack/react-virtual';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { observeInBatches, rowsAround, scrollFromHere } from './scrollBatches';

const ROW = 56;

function scrolledList() {
  const window = new EventTarget();
  const element = Object.assign(new EventTarget(), {
    ownerDocument: { defaultView: Object.assign(window, { setTimeout, clearTimeout }) },
    onscrollend: null,
    scrollTop: 0,
    scrollHeight: 100 * ROW,
    clientHeight: 500,
    scrollTo: ({ top }) => (element.scrollTop = top),
  });
  const list = new Virtualizer({
    count: 100,
    estimateSize: () => ROW,
    getScrollElement: () => element,
    observeElementRect: (_, onSize) => onSize({ width: 500, height: 500 }),
    observeElementOffset: observeInBatches,
    rangeExtractor: (range) => rowsAround(range, ROW),
    overscan: 0,
    scrollToFn: scrollFromHere,
    useScrollendEvent: true,
  });
  list._willUpdate();
  function heardAfter(top: number, type = 'scroll') {
    element.scrollTop = top;
    const captured = Object.defineProperty(new Event(type), 'target', { value: element });
    window.dispatchEvent(captured);
    if (!captured.cancelBubble) element.dispatchEvent(new Event(type));
    return list.scrollOffset;
  }
  return { list, element, window, heardAfter };
}

test('a list hears of each step at its top, then of each batch, and of where it comes to rest', () => {
  const { heardAfter } = scrolledList();
  expect([20, 60, 100, 170, 330, 340, 400].map((top) => heardAfter(top))).toEqual([
    20, 60, 60, 170, 170, 340, 340,
  ]);
  expect(heardAfter(400, 'scrollend')).toBe(400);
});

test('while a list scrolls, ten turns of the wheel a second get through, and at rest all do', () => {
  const { window, heardAfter } = scrolledList();
  function getsThrough(time) {
    const turn = Object.defineProperty(new Event('wheel'), 'timeStamp', { value: time });
    window.dispatchEvent(turn);
    return !turn.cancelBubble;
  }
  heardAfter(340);
  expect([0, 50, 110, 160, 220].filter(getsThrough)).toEqual([0, 110, 220]);
  heardAfter(340, 'scrollend');
  expect([230, 240].filter(getsThrough)).toEqual([230, 240]);
});

test('a row that grows above the screen moves nothing on it, even within a batch', () => {
  const { list, element, heardAfter } = scrolledList();
  heardAfter(340);
  heardAfter(400);
  list.resizeItem(1, ROW + 20);
  expect(element.scrollTop).toBe(420);
});

test('wherever a list is scrolled, heard or not, every row on the screen is drawn', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -150, max: 200 }), { minLength: 20 }), (steps) => {
      const { list, element, heardAfter } = scrolledList();
      for (const step of steps) {
        heardAfter(Math.max(0, element.scrollTop + step));
        const rows = list.getVirtualItems();
        expect(rows[0].start).toBeLessThanOrEqual(element.scrollTop);
        expect(rows.at(-1).end).toBeGreaterThanOrEqual(element.scrollTop + element.clientHeight);
      }
    }),
    { seed: 5 },
  );
});

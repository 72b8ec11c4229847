import { Virtualizer } from '@tanstack/react-virtual';
import { expect, test } from 'vitest';
import { observeInBatches, scrollFromHere } from './scrollBatches';

const ROW = 56;

function scrolledList() {
  const element = Object.assign(new EventTarget(), {
    ownerDocument: { defaultView: globalThis },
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
    scrollToFn: scrollFromHere,
    useScrollendEvent: true,
  });
  list._willUpdate();
  function heardAfter(top: number, event = 'scroll') {
    element.scrollTop = top;
    element.dispatchEvent(new Event(event));
    return list.scrollOffset;
  }
  return { list, element, heardAfter };
}

test('a list hears of each step at its top, then of each batch, and of where it comes to rest', () => {
  const { heardAfter } = scrolledList();
  expect([20, 60, 100, 170, 330, 340, 400].map((top) => heardAfter(top))).toEqual([
    20, 60, 60, 170, 170, 340, 340,
  ]);
  expect(heardAfter(400, 'scrollend')).toBe(400);
});

test('a row that grows above the screen moves nothing on it, even within a batch', () => {
  const { list, element, heardAfter } = scrolledList();
  heardAfter(340);
  heardAfter(400);
  list.resizeItem(1, ROW + 20);
  expect(element.scrollTop).toBe(420);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotsFor } from './rowSlots';

const indexesOf = (slots) => slots.map(({ index }) => index);
const keysOf = (slots) => slots.map(({ key }) => key);

test('a slot that scrolls out takes the row that scrolls in, and moves only when that ends', () => {
  const top = slotsFor([], { first: 0, last: 2, count: 9, mayReuse: false });
  const moving = slotsFor(top, { first: 1, last: 3, count: 9, mayReuse: true });
  expect([keysOf(moving), indexesOf(moving)]).toEqual([keysOf(top), [3, 1, 2]]);
  const resting = slotsFor(moving, { first: 1, last: 3, count: 9, mayReuse: false });
  expect(resting).toEqual([moving[1], moving[2], moving[0]]);
});

test('after any scrolling and filtering, every wanted row has one slot, and keeps it', () => {
  const step = fc.record({
    count: fc.nat(30),
    from: fc.nat(30),
    size: fc.nat(8),
    mayReuse: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      let before = [];
      for (const { count, from, size, mayReuse } of steps) {
        const first = count && from % count;
        const last = Math.min(first + size, count - 1);
        const slots = slotsFor(before, { first, last, count, mayReuse });
        const inOrder = mayReuse ? indexesOf(slots).sort((a, b) => a - b) : indexesOf(slots);
        expect(inOrder).toEqual(slots.map((_, place) => first + place));
        expect(first + slots.length).toBeGreaterThan(last);
        expect(first + slots.length).toBeLessThanOrEqual(count);
        expect(new Set(keysOf(slots)).size).toBe(slots.length);
        const staying = before.filter(({ index }) => inOrder.includes(index));
        expect(slots).toEqual(expect.arrayContaining(staying));
        before = slots;
      }
    }),
    { seed: 3 },
  );
});

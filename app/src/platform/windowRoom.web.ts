import { create } from 'zustand';

const { documentElement: page } = document;
const measure = () => ({ width: page.clientWidth, height: page.clientHeight, hasKeyboard: false });

export const useWindowSize = create(measure);
export const useHasKeyboard = () => useWindowSize(({ hasKeyboard }) => hasKeyboard);

const isTypingByTouch = () =>
  matchMedia('(any-pointer: coarse)').matches && document.activeElement?.matches('input, textarea');

// Android shortens the page for its keyboard, and another layout would take the field away.
addEventListener('resize', () => {
  const [before, now] = [useWindowSize.getState(), measure()];
  const isTurned = now.width !== before.width;
  const height = isTurned ? Math.min(before.width, before.height) : before.height;
  const hasKeyboard = now.height < height && isTypingByTouch();
  useWindowSize.setState(hasKeyboard ? { ...now, height, hasKeyboard } : now);
});

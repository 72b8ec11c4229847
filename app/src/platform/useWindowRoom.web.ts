import { create } from 'zustand';

/** A browser's own bars take less. */
const LEAST_KEYBOARD_HEIGHT = 150;

const { documentElement: page } = document;
const measure = () => ({ width: page.clientWidth, height: page.clientHeight, keyboardHeight: 0 });

export const useWindowRoom = create(measure);

const isTypingByTouch = () =>
  matchMedia('(any-pointer: coarse)').matches && document.activeElement?.matches('input, textarea');

// Android shortens the page for its keyboard, and another layout would take the field away.
addEventListener('resize', () => {
  const [before, now] = [useWindowRoom.getState(), measure()];
  const isTurned = now.width !== before.width;
  const height = isTurned ? Math.min(before.width, before.height) : before.height;
  const keyboardHeight = height - now.height;
  const hasKeyboard = keyboardHeight >= LEAST_KEYBOARD_HEIGHT && isTypingByTouch();
  useWindowRoom.setState(hasKeyboard ? { ...now, height, keyboardHeight } : now);
});

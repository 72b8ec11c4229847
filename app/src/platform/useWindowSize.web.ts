import { create } from 'zustand';

const { documentElement: page } = document;
const measure = () => ({ width: page.clientWidth, height: page.clientHeight });

export const useWindowSize = create(measure);

addEventListener('resize', () => {
  const [before, { width, height }] = [useWindowSize.getState(), measure()];
  // Android shortens the page for its keyboard, and another layout would take the field away.
  const isTyping = document.activeElement?.matches('input, textarea');
  const isTurned = width !== before.width;
  const leastHeight = isTurned ? Math.min(before.width, before.height) : before.height;
  useWindowSize.setState({ width, height: isTyping ? Math.max(height, leastHeight) : height });
});

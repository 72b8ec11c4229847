/** Gives a confirmation a frame of its own, ahead of the slower work of drawing the last page. */
export const nextPaint = () =>
  new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));

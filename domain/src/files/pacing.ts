const MS_BETWEEN_PAUSES = 25;

/** Await what this returns between small pieces of long work, and the screen keeps drawing. */
export function pacer(): () => Promise<void> {
  let resumedAt = Date.now();
  return async () => {
    if (Date.now() - resumedAt < MS_BETWEEN_PAUSES) return;
    await new Promise((resume) => setTimeout(resume));
    resumedAt = Date.now();
  };
}

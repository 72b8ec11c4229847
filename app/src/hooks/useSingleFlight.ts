import { useRef, useState } from 'react';

/** A spinner for less than this only flickers, and drawing it holds up the work that it is about. */
export const NOTICEABLE_MS = 200;

/** Ignores calls while an earlier one is under way, even two taps before a re-render. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  { busyAfterMs = 0 } = {},
) {
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    let timer;
    try {
      const result = action(...args);
      if (!(result instanceof Promise)) return;
      if (busyAfterMs > 0) timer = setTimeout(() => setBusy(true), busyAfterMs);
      else setBusy(true);
      await result;
    } finally {
      clearTimeout(timer);
      underWay.current = false;
      setBusy(false);
    }
  }
  return { run, busy, isUnderWay: () => underWay.current };
}

import { useRef, useState } from 'react';

/** Ignores calls while an earlier one is under way, even two taps before a re-render. */
export function useSingleFlight<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (underWay.current) return;
    const result = action(...args);
    if (!(result instanceof Promise)) return;
    underWay.current = true;
    setBusy(true);
    try {
      await result;
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }
  return { run, busy };
}

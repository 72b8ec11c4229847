import { useEffect, useState } from 'react';
import { create } from 'zustand';

const useOpenCount = create(() => 0);

export function useCountAsOpenSheet() {
  useEffect(() => {
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, []);
}

/** For a choice of layout that would unmount a sheet, and lose what was typed in it. */
export function useSteadyUnderSheets(wanted: boolean): boolean {
  const [held, setHeld] = useState(wanted);
  const shown = useOpenCount((count) => (count > 0 ? held : wanted));
  if (shown !== held) setHeld(shown);
  return shown;
}

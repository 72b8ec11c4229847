import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';
import { divertBack } from '../platform/leaving';

/** How to close each open sheet, the top one last. */
const useClosers = create<(() => void)[]>(() => []);

divertBack(() => useClosers.getState().at(-1));

export function useCountAsOpenSheet(onClose: () => void) {
  const closeLatest = useEffectEvent(onClose);
  useEffect(() => {
    const close = () => closeLatest();
    useClosers.setState((all) => [...all, close], true);
    return () => useClosers.setState((all) => all.filter((other) => other !== close), true);
  }, []);
}

/** For a condition that would unmount a sheet, and lose what was typed in it. */
export function useSteadyUnderSheets(wanted: boolean): boolean {
  const [held, setHeld] = useState(wanted);
  const shown = useClosers(({ length }) => (length > 0 ? held : wanted));
  if (shown !== held) setHeld(shown);
  return shown;
}

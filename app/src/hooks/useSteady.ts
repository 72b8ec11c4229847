import { useShallow } from 'zustand/react/shallow';

/** The same object for as long as its fields are the same. */
export const useSteady = <Value>(value: Value) => useShallow((latest: Value) => latest)(value);

import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { confirmFirst, useStoreSlice } from './useStoreSlice';

test.each(['succeeds', 'fails'])(
  'a change waits for a save, and shows when that %s',
  async (end) => {
    const store = createStore(() => ({ count: 0 }));
    const { result } = renderHook(() => useStoreSlice(store, ({ count }) => count));
    let save;
    const saving = confirmFirst(
      () => new Promise((succeeds, fails) => (save = { succeeds, fails })),
    );

    await act(async () => store.setState({ count: 1 }));
    expect(result.current).toBe(0);
    await act(() => Promise.allSettled([save[end](), saving]));
    expect(result.current).toBe(1);
    act(() => store.setState({ count: 2 }));
    expect(result.current).toBe(2);
  },
);

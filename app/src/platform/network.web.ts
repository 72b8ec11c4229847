// Where a browser has the Network Information API, NetInfo listens to that alone and misses these.
export function watchNetwork(_serverUrl: string, onChange: (connected: boolean) => void) {
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener('online', () => onChange(true), { signal });
  addEventListener('offline', () => onChange(false), { signal });
  return () => listening.abort();
}

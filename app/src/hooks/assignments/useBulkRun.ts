import { inChunks, MAX_BULK_LENGTH, type BulkResult } from '@porchlight/domain';
import { useState } from 'react';
import { useRefreshServerData } from '../useServerData';

/** Sends any number of records, a call's worth at a time. After a failure it can simply be rerun. */
export function useBulkRun() {
  const refresh = useRefreshServerData();
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const [results, setResults] = useState<BulkResult[]>();

  async function run<Item>(
    items: Item[],
    send: (chunk: Item[]) => Promise<{ results: BulkResult[] }>,
  ) {
    const gathered: BulkResult[] = [];
    try {
      for (const chunk of inChunks(items, MAX_BULK_LENGTH)) {
        setProgress({ done: gathered.length, total: items.length });
        gathered.push(...(await send(chunk)).results);
      }
      setResults(gathered);
    } finally {
      setProgress(undefined);
      refresh();
    }
  }
  return { run, progress, results };
}

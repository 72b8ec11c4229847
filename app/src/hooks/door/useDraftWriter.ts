import { dequal } from 'dequal';
import { useRef, useState } from 'react';
import { useClient } from '../useClient';
import type { OutcomeDraft } from './useOutcomeDraft';

export function useDraftWriter({ key, entry: stored }: OutcomeDraft) {
  const { drafts } = useClient();
  const [hasFailed, setFailed] = useState(false);
  const latest = useRef(stored);
  const lastWrite = useRef(Promise.resolve());
  const isFinished = useRef(false);

  /** Writes without delay, but skips what is typed over before its turn, so Save never queues long. */
  function keep(entry: OutcomeDraft['entry']) {
    if (dequal(entry, latest.current)) return;
    latest.current = entry;
    async function write() {
      if (entry !== latest.current || isFinished.current) return;
      await (entry ? drafts.write(key, entry) : drafts.clear(key));
      setFailed(false);
    }
    lastWrite.current = lastWrite.current.then(write).catch(() => setFailed(true));
  }

  /** Saves once, as a phone still takes taps while the page slides away, and keeps no draft after. */
  async function finish(save: () => Promise<void>) {
    if (isFinished.current) return;
    isFinished.current = true;
    try {
      await save();
    } catch (error) {
      isFinished.current = false;
      throw error;
    }
  }
  return { keep, finish, hasFailed };
}

import {
  inChunks,
  needsSaving,
  readRoster,
  rememberChoices,
  ROSTER_CHUNK_SIZE,
  rosterChunkOf,
  summarizeRoster,
} from '@porchlight/domain';
import type { JudgedEntry, Roster, RosterEntry, RosterSummary } from '@porchlight/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../useClient';
import { messageOf } from '../useSchemaForm';
import { useRefreshServerData } from '../useServerData';
import type { RosterFile } from './useRosterFile';

// One is checked and located while the other is saved. More would only queue ahead of advocates.
const CHUNKS_IN_FLIGHT = 2;

export interface RosterProgress {
  task: 'preview' | 'import';
  done: number;
  total: number;
}

/** `judged` is filled in when the server answers, so a second try sends only the rest. */
interface Chunk {
  entries: RosterEntry[];
  judged?: JudgedEntry[];
}

interface Preview {
  roster: Roster;
  summary: RosterSummary;
  settled: JudgedEntry[];
  toSave: Chunk[];
}

const chunksOf = (entries: RosterEntry[]): Chunk[] =>
  inChunks(entries, ROSTER_CHUNK_SIZE).map((some) => ({ entries: some }));

const sizeOf = (chunks: Chunk[]) => chunks.reduce((sum, { entries }) => sum + entries.length, 0);

export function useRosterImport(file: RosterFile) {
  const service = useServices().roster;
  const refresh = useRefreshServerData();
  const [progress, setProgress] = useState<RosterProgress>();
  const [preview, setPreview] = useState<Preview>();
  const [outcome, setOutcome] = useState<RosterSummary>();
  const [failure, setFailure] = useState<string>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function send(task: RosterProgress['task'], chunks: Chunk[], signal: AbortSignal) {
    const total = sizeOf(chunks);
    const waiting = chunks.filter(({ judged }) => !judged);
    let done = total - sizeOf(waiting);
    setProgress({ task, done, total });
    async function sendInTurn() {
      for (let chunk; !signal.aborted && (chunk = waiting.shift());) {
        const { results } = await service[task](rosterChunkOf(chunk.entries, file));
        chunk.judged = chunk.entries.flatMap((entry, at) =>
          results[at] ? { entry, result: results[at] } : [],
        );
        done += chunk.entries.length;
        if (!signal.aborted) setProgress({ task, done, total });
      }
    }
    await Promise.all(Array.from({ length: CHUNKS_IN_FLIGHT }, sendInTurn));
    return chunks.flatMap(({ judged = [] }) => judged);
  }

  async function run(work: (signal: AbortSignal) => Promise<void>) {
    const controller = new AbortController();
    running.current = controller;
    setFailure(undefined);
    try {
      await work(controller.signal);
    } catch (error) {
      controller.abort();
      setFailure(messageOf(error));
    }
    setProgress(undefined);
  }

  async function check(signal: AbortSignal) {
    setProgress({ task: 'preview', done: 0, total: 0 });
    const [, roster] = await Promise.all([
      service.saveSettings(rememberChoices(file.table, file.settings, file)),
      readRoster(file.table, file.mapping),
    ]);
    const judged = await send('preview', chunksOf(roster.entries), signal);
    setPreview({
      roster,
      summary: summarizeRoster(judged, roster.problems),
      settled: judged.filter((one) => !needsSaving(one)),
      toSave: chunksOf(judged.filter(needsSaving).map(({ entry }) => entry)),
    });
  }

  async function save(signal: AbortSignal) {
    if (!preview) return;
    const saved = await send('import', preview.toSave, signal).finally(refresh);
    setOutcome(summarizeRoster([...preview.settled, ...saved], preview.roster.problems));
  }

  function changeMapping() {
    setPreview(undefined);
    setFailure(undefined);
  }
  return {
    progress,
    preview,
    outcome,
    failure,
    check: () => run(check),
    save: () => run(save),
    changeMapping,
  };
}

export type RosterImport = ReturnType<typeof useRosterImport>;

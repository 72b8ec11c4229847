import { inLineOrder } from '../files/cells';
import type { Problem } from '../files/types';
import type { RosterEntry, RosterResult } from './types';

export interface JudgedEntry {
  entry: RosterEntry;
  result: RosterResult;
}

export interface RosterSummary {
  counts: Record<'new' | 'changed' | 'unchanged', number>;
  /** How many students each field changes for. */
  changedFields: Map<string, number>;
  zerosRestored: number;
  problems: Problem[];
}

export const needsSaving = ({ result }: JudgedEntry) =>
  result.status === 'new' || result.status === 'changed';

export function summarizeRoster(judged: JudgedEntry[], fileProblems: Problem[]): RosterSummary {
  const counts = { new: 0, changed: 0, unchanged: 0 };
  const changedFields = new Map<string, number>();
  const problems = [...fileProblems];
  let zerosRestored = 0;
  for (const { entry, result } of judged) {
    if (result.status === 'problem') {
      problems.push({ line: entry.line, message: result.message });
      continue;
    }
    counts[result.status] += 1;
    if (result.status === 'new') continue;
    if (result.zerosRestored) zerosRestored += 1;
    for (const name of result.fields) changedFields.set(name, (changedFields.get(name) ?? 0) + 1);
  }
  return { counts, changedFields, zerosRestored, problems: inLineOrder(problems) };
}

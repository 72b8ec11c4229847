import type { Table } from '../files/types';
import type { ColumnMapping } from './fields';
import { guessMapping, MAX_ROSTER_SCHOOLS, ROSTER_FIELD_NAMES } from './mapping';
import type { RosterChunk, RosterEntry, RosterSettings } from './types';

export const MAX_REMEMBERED_CORRECTIONS = 10;

/** What the coordinator has settled about one file. */
export interface RosterChoices {
  mapping: ColumnMapping;
  /** By school code. The empty code names the school of new students who have none. */
  schoolNames: ReadonlyMap<string, string>;
}

const sameMapping = (a: ColumnMapping, b: ColumnMapping) =>
  ROSTER_FIELD_NAMES.every((field) => a[field] === b[field]);

function correctionFor(table: Table, { corrections }: RosterSettings) {
  const guess = guessMapping(table);
  const exists = (name: string) => !name || table.columns.some((column) => column.name === name);
  return corrections.find(
    ({ guessed, corrected }) =>
      sameMapping(guessed, guess) && Object.values(corrected).every(exists),
  );
}

/** Such as "0412" or "LHS", which would mean little to an advocate. */
export const isSchoolCode = (school: string) =>
  /^([A-Z]{1,4}|\S*[\d_]\S*|[a-z]+(-[a-z]+)+)$/.test(school);

/** Finds the name of "001" for "1" too, which is what Excel makes of it. */
export function schoolNameFor(code: string, names: RosterChoices['schoolNames']): string {
  if (names.has(code) || !Number(code)) return names.get(code) ?? '';
  return [...names].find(([known]) => Number(known) === Number(code))?.[1] ?? '';
}

export function recallChoices(table: Table, settings: RosterSettings): RosterChoices {
  return {
    mapping: correctionFor(table, settings)?.corrected ?? guessMapping(table),
    schoolNames: new Map(settings.schoolNames.map(({ code, name }) => [code, name])),
  };
}

export function rememberChoices(
  table: Table,
  settings: RosterSettings,
  { mapping, schoolNames }: RosterChoices,
): RosterSettings {
  const guessed = guessMapping(table);
  const earlier = correctionFor(table, settings);
  const corrections = settings.corrections.filter((correction) => correction !== earlier);
  if (!sameMapping(guessed, mapping)) corrections.unshift({ guessed, corrected: mapping });
  return {
    corrections: corrections.slice(0, MAX_REMEMBERED_CORRECTIONS),
    schoolNames: [...schoolNames]
      .map(([code, name]) => ({ code, name: name.trim() }))
      .filter(({ code, name }) => code && name)
      .slice(-MAX_ROSTER_SCHOOLS),
  };
}

/** Entries as they go to the server: only what was mapped, with schools under their names. */
export function rosterChunkOf(entries: RosterEntry[], { schoolNames }: RosterChoices): RosterChunk {
  const nameOf = (code: string) => schoolNameFor(code, schoolNames).trim() || code;
  return {
    students: entries.map((entry) => ({ ...entry, school: entry.school && nameOf(entry.school) })),
    defaultSchool: nameOf(''),
  };
}

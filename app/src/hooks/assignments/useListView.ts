// What the list is showing. All of it but the search text lives in the page's parameters, and so
// in the URL on the web, where a student's name must not go.
import {
  academicYearOf,
  assignmentViewSchema,
  check,
  remembering,
  validate,
} from '@porchlight/domain';
import type { AssignmentView } from '@porchlight/domain';
import { useCallback, useMemo, useState } from 'react';
import type { AssignmentsParams } from '../navigation';
import { useSteady } from '../useSteady';
import { useToday } from '../useToday';
import { usePromptParams } from './usePromptParams';

/** As a year or a type. */
export const ALL = 'all';

export const NO_SHEET_FILTERS = {
  school: undefined,
  grade: undefined,
  advocateId: undefined,
  studentId: undefined,
  dueFrom: undefined,
  dueTo: undefined,
  overdue: undefined,
  followUpDue: undefined,
};
export type SheetFilter = keyof typeof NO_SHEET_FILTERS;

/** A URL can be edited by hand, so a value that makes no sense is left out. */
function readView(params: AssignmentsParams, currentYear: string): AssignmentView {
  const { year = currentYear, type = 'home_visit', sort = 'status' } = params;
  const asked = { ...params, sort, year: year === ALL ? '' : year, type: type === ALL ? '' : type };
  const checked = check(assignmentViewSchema, asked);
  if (!checked.fields) return checked.value;
  const sound = Object.entries(asked).filter(([name]) => !(name in checked.fields));
  return validate(assignmentViewSchema, Object.fromEntries(sound));
}

const readJson = remembering((json: string, year: string) => readView(JSON.parse(json), year));
const viewOf: typeof readView = (params, year) => readJson(JSON.stringify(params), year);

const settingsIn = ({ q, status, ...settings }: AssignmentView) => settings;
const keyOf = (view: AssignmentView) => JSON.stringify(view, Object.keys(settingsIn(view)).sort());

export function useListView(
  pageParams: AssignmentsParams | undefined,
  setPageParams: (changes: AssignmentsParams) => void,
) {
  const [params, setParams] = usePromptParams(pageParams, setPageParams);
  const currentYear = academicYearOf(useToday());
  const linked = useMemo(() => viewOf(params, currentYear), [params, currentYear]);
  // A link from another page brings its own filters, which an earlier search must not narrow.
  const [search, setSearch] = useState({ text: '', under: '' });
  const q = search.under === keyOf(linked) ? search.text : '';
  const chosen = useSteady(settingsIn(linked));

  const settings = useMemo(() => {
    /** The search text stays unless `text` replaces it. */
    function change(changes: AssignmentsParams, text?: string) {
      const { year = ALL, type = ALL } = chosen;
      const under = keyOf(viewOf({ ...chosen, year, type, ...changes }, currentYear));
      setSearch((last) => ({
        under,
        text: text ?? (last.under === keyOf(chosen) ? last.text : ''),
      }));
      setParams(changes);
    }
    const { year, type } = chosen;
    return {
      chosen,
      currentYear,
      /** The names of those in force. */
      sheetFilters: (Object.keys(NO_SHEET_FILTERS) as SheetFilter[]).filter(
        (name) => chosen[name] !== undefined && chosen[name] !== false,
      ),
      change,
      clear: () => change({ ...NO_SHEET_FILTERS, status: undefined, year, type }, ''),
    };
  }, [chosen, currentYear, setParams]);

  return {
    view: useSteady({ ...linked, q }),
    /** All but the search and the status, so that a keystroke or a chip redraws little else. */
    settings,
    search: useCallback((text: string) => setSearch({ text, under: keyOf(chosen) }), [chosen]),
  };
}

export type ListView = ReturnType<typeof useListView>;
export type ListSettings = ListView['settings'];

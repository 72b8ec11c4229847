// What the list is showing. All of it but the search text lives in the page's parameters, and so
// in the URL on the web, where a student's name must not go.
import { academicYearOf, assignmentViewSchema, check, validate } from '@porchlight/domain';
import type { AssignmentView } from '@porchlight/domain';
import { useMemo, useState } from 'react';
import type { AssignmentsParams } from '../navigation';
import { useToday } from '../useToday';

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
function viewOf(params: AssignmentsParams, currentYear: string): AssignmentView {
  const { year = currentYear, type = 'home_visit', sort = 'status' } = params;
  const asked = { ...params, sort, year: year === ALL ? '' : year, type: type === ALL ? '' : type };
  const wrong = check(assignmentViewSchema, asked).fields ?? {};
  const sound = Object.entries(asked).filter(([name]) => !(name in wrong));
  return validate(assignmentViewSchema, Object.fromEntries(sound));
}

const keyOf = (view: AssignmentView) => JSON.stringify(view, Object.keys(view).sort());

export function useListView(
  params: AssignmentsParams | undefined,
  setParams: (changes: AssignmentsParams) => void,
) {
  const currentYear = academicYearOf(useToday());
  const linked = useMemo(() => viewOf(params ?? {}, currentYear), [params, currentYear]);
  // A link from another page brings its own filters, which an earlier search must not narrow.
  const [search, setSearch] = useState({ text: '', under: '' });
  const q = search.under === keyOf(linked) ? search.text : '';
  const view = useMemo(() => ({ ...linked, q }), [linked, q]);

  function change(changes: AssignmentsParams, text = q) {
    setSearch({ text, under: keyOf(viewOf({ ...params, ...changes }, currentYear)) });
    setParams(changes);
  }
  const sheetFilters = (Object.keys(NO_SHEET_FILTERS) as SheetFilter[]).filter(
    (name) => view[name] !== undefined && view[name] !== false,
  );
  const unfiltered = { ...NO_SHEET_FILTERS, status: undefined, year: view.year, type: view.type };
  return {
    view,
    currentYear,
    /** The names of those in force. */
    sheetFilters,
    isFiltered: sheetFilters.length > 0 || q !== '' || view.status !== undefined,
    change,
    search: (text: string) => setSearch({ text, under: keyOf(linked) }),
    clear: () => change(unfiltered, ''),
  };
}

export type ListView = ReturnType<typeof useListView>;

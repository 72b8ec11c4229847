// Which visit each row of a route file means. It runs on the advocate's own assignments, so
// another advocate's student reads as unknown.
import { isOpenVisit, STATUS_LABELS, type AssignmentWithStudent } from '../assignments';
import { groupBy, isSameHome } from '../common';
import type { readRouteFile } from '../files';
import { MAX_STOPS, stopFor, type Route, type StopInput } from '../routes';
import { studentName, studentNumberMatcher } from '../students';
import { openVisitsByDueDate } from './dayPlan';

export type RouteFile = ReturnType<typeof readRouteFile>;
type Row = RouteFile['rows'][number];

export interface MatchedRow {
  line: number;
  visit: AssignmentWithStudent;
  stop: StopInput;
  /** The file's student ID lacked the zeros in front. */
  zerosRestored: boolean;
}

export interface LeftOutRow {
  line: number;
  /** The student's name when known, else their ID as the file has it. */
  who?: string;
  reason: string;
}

export interface ImportPreview {
  matched: MatchedRow[];
  unmatched: LeftOutRow[];
  duplicates: LeftOutRow[];
  overCap: LeftOutRow[];
}

const NO_STUDENT = {
  none: 'None of your students has this ID.',
  several: 'More than one student fits this ID. Write it with its zeros in front.',
};

/** The visit among one student's assignments that the row means, or why there is none. */
function visitFor(
  { visitId }: Row,
  theirs: AssignmentWithStudent[],
): AssignmentWithStudent | string {
  if (!visitId) return openVisitsByDueDate(theirs)[0] ?? 'This student has no open home visit.';
  const named = theirs.find(({ id }) => id === visitId.toLowerCase());
  if (!named) return 'This student has no open visit with that visit ID.';
  if (isOpenVisit(named)) return named;
  return named.type === 'home_visit'
    ? `That visit is ${STATUS_LABELS[named.status]}.`
    : 'That is a phone call, not a home visit.';
}

/** The student's own address is no override: it would throw away a pin that someone placed. */
function stopAt({ address }: Row, { id, student }: AssignmentWithStudent): StopInput {
  const isElsewhere =
    address && address !== student.address && !isSameHome(address, student.address);
  return { assignmentId: id, ...(isElsewhere && { address }) };
}

export function previewImport(
  { rows, problems }: RouteFile,
  route: Route,
  assignments: Iterable<AssignmentWithStudent>,
): ImportPreview {
  const students = [...groupBy(assignments, ({ studentId }) => studentId).values()];
  const findStudent = studentNumberMatcher(students, ([{ student }]) => student.studentNumber);
  const unmatched: LeftOutRow[] = problems.map(({ line, message }) => ({ line, reason: message }));
  const preview: ImportPreview = { matched: [], unmatched, duplicates: [], overCap: [] };
  const firstLines = new Map<string, number>();

  function place(row: Row, visit: AssignmentWithStudent, zerosRestored: boolean) {
    const { line } = row;
    const because = (reason: string) => ({ line, who: studentName(visit.student), reason });
    const firstLine = firstLines.get(visit.id);
    if (stopFor(route, visit.id)) return preview.duplicates.push(because('Already on this route.'));
    if (firstLine) return preview.duplicates.push(because(`Same visit as line ${firstLine}.`));
    firstLines.set(visit.id, line);
    return route.stops.length + preview.matched.length < MAX_STOPS
      ? preview.matched.push({ line, visit, stop: stopAt(row, visit), zerosRestored })
      : preview.overCap.push(because('The route is full.'));
  }

  for (const row of rows) {
    const { line, studentNumber } = row;
    const match = findStudent(studentNumber);
    if (match.found !== 'one') {
      unmatched.push({ line, who: `ID ${studentNumber}`, reason: NO_STUDENT[match.found] });
      continue;
    }
    const visit = visitFor(row, match.item);
    if (typeof visit !== 'string') place(row, visit, match.zerosRestored);
    else unmatched.push({ line, who: studentName(match.item[0].student), reason: visit });
  }
  unmatched.sort((a, b) => a.line - b.line);
  return preview;
}

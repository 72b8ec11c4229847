import { byId, compareText, countsAttempts, groupBy, happenedAt } from '@porchlight/domain';
import type { AssignmentDetail, CaseLine } from '@porchlight/domain';
import { findAssignments } from '@porchlight/server/assignments/load';
import type { RecordKey, RecordQueries } from '@porchlight/server/reports/queries/records';
import type { Selection } from '@porchlight/server/reports/selection';
import type { Tables } from '@porchlight/server/store/types';
import { selectedAssignments, selectedAttempts } from './selected';

function caseLine(assignment: AssignmentDetail): CaseLine {
  const { id, studentId, type, academicYear, status, grade, school, firstContactAt } = assignment;
  const { studentNumber, firstName, lastName } = assignment.student;
  const student = { studentId, studentNumber, firstName, lastName, grade, school };
  return { ...student, id, assignmentId: id, type, academicYear, status, firstContactAt };
}

/** Newest first. */
async function keysOf(tables: Tables, selection: Selection): Promise<RecordKey[]> {
  const { unit } = selection;
  const lines = countsAttempts(unit)
    ? (await selectedAttempts(tables, selection)).map((row) => ({
        id: row.id,
        key: (unit === 'door' && row.doorId) || row.id,
        position: happenedAt(row),
      }))
    : (await selectedAssignments(tables, selection)).map((row) => ({
        id: row.id,
        key: unit === 'student' ? row.studentId : row.id,
        position: row.dueDate,
      }));
  lines.sort((a, b) => compareText(b.position, a.position) || compareText(b.key, a.key));
  return [...groupBy(lines, ({ key }) => key)].map(([id, group]) => ({
    id,
    position: group[0].position,
    lineIds: group.map((line) => line.id),
  }));
}

export const recordQueries = (tables: Tables): RecordQueries => ({
  count: async (selection) => (await keysOf(tables, selection)).length,

  keys: async (selection, { after, limit }) =>
    (await keysOf(tables, selection))
      .filter(({ position, id }) => !after || position + id < after.join(''))
      .slice(0, limit),

  packedIds: async (selection) =>
    (await keysOf(tables, selection))
      .map(({ id }) => id)
      .reverse()
      .join(''),

  async assignmentLines(ids) {
    const assignments = byId(await findAssignments(tables, { id: { in: ids } }));
    return ids
      .flatMap((id) => assignments.get(id) ?? [])
      .map((assignment) => {
        const { dueDate, createdAt, referralReason, closeNote, advocateName } = assignment;
        const { attemptCount, lastAttemptAt, followUpDate } = assignment;
        const progress = { attemptCount, lastAttemptAt, followUpDate, closeNote };
        const referral = { dueDate, createdAt, referralReason, advocateName };
        return { ...caseLine(assignment), ...referral, ...progress };
      });
  },

  async attemptLines(ids) {
    const attempts = byId(await tables.attempts.find({ id: { in: ids } }));
    const assignmentIds = [...attempts.values()].map(({ assignmentId }) => assignmentId);
    const assignments = byId(await findAssignments(tables, { id: { in: assignmentIds } }));
    return ids
      .flatMap((id) => attempts.get(id) ?? [])
      .flatMap(({ districtId, createdBy, voided, revisions, ...attempt }) => {
        const assignment = assignments.get(attempt.assignmentId);
        if (!assignment) return [];
        return { ...caseLine(assignment), ...attempt, corrections: revisions.length };
      });
  },
});

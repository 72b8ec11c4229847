import { findAssignments } from '@porchlight/server/assignments/load';
import type { MentionQueries } from '@porchlight/server/reports/queries/mentions';
import type { Tables } from '@porchlight/server/store/types';

export const mentionQueries = (tables: Tables): MentionQueries => ({
  studentsAtNumber: async (houseNumber) =>
    (await tables.students.find({})).filter((row) => /\d+/.exec(row.address)?.[0] === houseNumber),

  async studentIdsWithText(pattern) {
    const records = [
      ...(await tables.students.find({})).map(({ id, safetyNote }) => ({
        studentId: id,
        safetyNote,
      })),
      ...(await tables.lateNotes.find({})),
      ...(await findAssignments(tables, {})),
    ];
    return records
      .filter((record) => new RegExp(pattern, 'i').test(JSON.stringify(record)))
      .map(({ studentId }) => studentId);
  },
});

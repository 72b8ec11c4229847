import { findAssignments } from '@porchlight/server/assignments/load';
import type { MentionQueries } from '@porchlight/server/reports/queries/mentions';
import type { Tables } from '@porchlight/server/store/types';

export const mentionQueries = (tables: Tables): MentionQueries => ({
  studentsAtNumber: async (houseNumber) =>
    (await tables.students.find({})).filter((row) => /\d+/.exec(row.address)?.[0] === houseNumber),

  studentsWithPhoneDigits: async (digits) =>
    (await tables.students.find({})).filter((row) => row.guardianPhone.includes(digits)),

  studentsSpelledBy: async (words) =>
    (await tables.students.find({})).filter(({ searchText }) => {
      const found = searchText.split(' ').filter((word) => words.includes(word));
      return found.length > 1 || found.some((word) => /\d/.test(word));
    }),

  async idsWithText(pattern) {
    const matches = (text: unknown) => new RegExp(pattern, 'i').test(JSON.stringify(text));
    const students = (await tables.students.find({})).filter((row) => matches(row.safetyNote));
    const routes = (await tables.routes.find({})).filter((row) => matches(row.name));
    const records = [...(await tables.lateNotes.find({})), ...(await findAssignments(tables, {}))];
    return [
      ...[...students, ...routes].map(({ id }) => id),
      ...records.filter(matches).map(({ studentId }) => studentId),
    ];
  },
});

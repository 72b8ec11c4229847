import { bareNumberOf, searchWords } from '@porchlight/domain';
import type { Tables } from '@porchlight/server/store/types';
import { exactFilters, type StudentQueries } from '@porchlight/server/students/store';

export const studentQueries = ({ students }: Tables): StudentQueries => ({
  async search(filters, { after, limit }) {
    const words = searchWords(filters.q);
    const rows = await students.find(exactFilters(filters), {
      orderBy: ['searchText', 'id'],
      after,
    });
    return rows
      .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
      .slice(0, limit);
  },
  async withBareNumbers(bareNumbers) {
    const wanted = new Set(bareNumbers);
    return (await students.find({})).filter(({ numberKey }) => wanted.has(bareNumberOf(numberKey)));
  },
  async refreshStatistics() {},
});

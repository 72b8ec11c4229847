import type { StudentQueries } from '@porchlight/server/students/store';

export const studentQueries = (): StudentQueries => ({});

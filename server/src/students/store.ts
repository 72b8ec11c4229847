export type StudentQueries = object;

export const studentQueries = (): StudentQueries => ({});

import type { Api } from '../api/types';

export const assignmentService = (_api: Api) => ({});

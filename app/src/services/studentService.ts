import type { Api } from '../api/types';

export const studentService = (_api: Api) => ({});

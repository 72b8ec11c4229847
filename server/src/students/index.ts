import { studentEditSchema, studentQuerySchema, studentSchema } from '@porchlight/domain';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { getStudent } from './load';
import { createStudent, listStudents, updateStudent } from './service';

export const students: Feature = {
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/students',
      summary: 'Search the students, in order of last name',
      access: 'coordinator',
      query: studentQuerySchema,
      handle: ({ context, caller, query }) => listStudents(context, caller, query),
    }),
    endpoint({
      method: 'GET',
      url: '/students/:id',
      summary: 'A student',
      access: 'coordinator',
      handle: ({ context, caller, params }) =>
        getStudent(context.store.scoped(caller.scope), params.id),
    }),
    endpoint({
      method: 'POST',
      url: '/students',
      summary: 'Add a student',
      access: 'coordinator',
      body: studentSchema,
      status: 201,
      handle: ({ context, caller, body }) => createStudent(context, caller, body),
    }),
    endpoint({
      method: 'PATCH',
      url: '/students/:id',
      summary: 'Edit a student, or place their pin',
      access: 'coordinator',
      body: studentEditSchema,
      handle: ({ context, caller, params, body }) =>
        updateStudent(context, caller, params.id, body),
    }),
  ],
};

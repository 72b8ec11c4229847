import {
  attemptFiltersSchema,
  CSV_MIME_TYPE,
  pageFields,
  recordFiltersSchema,
  referralFiltersSchema,
  reportFiltersSchema,
} from '@porchlight/domain';
import type { PageRequest, RecordFilters } from '@porchlight/domain';
import type { FastifyReply } from 'fastify';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { exportAssignments, exportAttempts } from './exports';
import { readOverview } from './overview';
import { listRecords } from './records';

const CSV = `${CSV_MIME_TYPE}; charset=utf-8`;

const download = (reply: FastifyReply, name: string, type: string, content: unknown) =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(content);

export const reports: Feature = {
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/reports/overview',
      summary: 'The figures for a year or a range of dates; for an advocate, their own',
      access: 'staff',
      query: reportFiltersSchema,
      handle: ({ context, caller, query }) => readOverview(context, caller, query),
    }),
    endpoint({
      method: 'GET',
      url: '/reports/records',
      summary: 'The students, assignments, doors or attempts behind a figure',
      access: 'staff',
      query: recordFiltersSchema.append<RecordFilters & PageRequest>(pageFields),
      handle: ({ context, caller, query }) => listRecords(context, caller, query),
    }),
    endpoint({
      method: 'GET',
      url: '/exports/assignments.csv',
      summary: 'Assignments as CSV',
      access: 'staff',
      query: referralFiltersSchema,
      handle: async ({ context, caller, query, reply }) =>
        download(reply, 'assignments.csv', CSV, await exportAssignments(context, caller, query)),
    }),
    endpoint({
      method: 'GET',
      url: '/exports/attempts.csv',
      summary: 'Attempts as CSV',
      access: 'staff',
      query: attemptFiltersSchema,
      handle: async ({ context, caller, query, reply }) =>
        download(reply, 'attempts.csv', CSV, await exportAttempts(context, caller, query)),
    }),
  ],
};

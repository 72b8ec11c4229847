import type { Readable } from 'node:stream';
import {
  attemptFiltersSchema,
  auditFiltersSchema,
  CSV_MIME_TYPE,
  pageFields,
  recordFiltersSchema,
  referralFiltersSchema,
  reportFiltersSchema,
} from '@porchlight/domain';
import type { AuditFilters, PageRequest, RecordFilters } from '@porchlight/domain';
import type { FastifyReply } from 'fastify';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { readAuditLog } from './auditLog';
import { eraseStudent } from './erasure';
import { exportAssignments, exportAttempts } from './exports';
import { printHistory } from './history/print';
import { readOverview } from './overview';
import { listRecords } from './records';

const download = (reply: FastifyReply, name: string, type: string, content: unknown) =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(content);

function downloadCsv(reply: FastifyReply, name: string, file: Readable) {
  file.once('error', () => {
    // A proxy that speaks HTTP/1.0 would take an orderly close for the end of the file.
    if (reply.raw.headersSent) reply.raw.socket?.resetAndDestroy();
    // The refusal that goes in its place is too short to be compressed.
    else reply.removeHeader('content-encoding');
  });
  return download(reply, name, `${CSV_MIME_TYPE}; charset=utf-8`, file);
}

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
        downloadCsv(reply, 'assignments.csv', await exportAssignments(context, caller, query)),
    }),
    endpoint({
      method: 'GET',
      url: '/exports/attempts.csv',
      summary: 'Attempts as CSV',
      access: 'staff',
      query: attemptFiltersSchema,
      handle: async ({ context, caller, query, reply }) =>
        downloadCsv(reply, 'attempts.csv', await exportAttempts(context, caller, query)),
    }),
    endpoint({
      method: 'GET',
      url: '/students/:id/history.pdf',
      summary: 'A student’s contact history across years, as a PDF',
      access: 'coordinator',
      async handle({ context, caller, params, reply }) {
        const pdf = await printHistory(context, caller, params.id);
        return download(reply, 'contact-history.pdf', 'application/pdf', pdf);
      },
    }),
    endpoint({
      method: 'DELETE',
      url: '/students/:id',
      summary: 'Erase a student and everything recorded about them',
      access: 'coordinator',
      status: 204,
      handle: ({ context, caller, params }) => eraseStudent(context, caller, params.id),
    }),
    endpoint({
      method: 'GET',
      url: '/audit',
      summary: 'Who changed what, who signed in, and who exported or printed whose record',
      access: 'coordinator',
      query: auditFiltersSchema.append<AuditFilters & PageRequest>(pageFields),
      handle: ({ context, caller, query }) => readAuditLog(context, caller, query),
    }),
  ],
};

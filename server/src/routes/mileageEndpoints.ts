import {
  CSV_MIME_TYPE,
  field,
  mileageByAdvocate,
  mileageFileName,
  monthField,
} from '@porchlight/domain';
import Joi from 'joi';
import { endpoint } from '../http/endpoint';
import { exportMileage, findTrips, type MileageQuery } from './mileage';

const mileageQuery = Joi.object<MileageQuery>({
  month: monthField.required(),
  advocateId: field.id(),
});

export const mileageEndpoints = [
  endpoint({
    method: 'GET',
    url: '/mileage',
    summary: 'A month’s miles, by advocate',
    access: 'coordinator',
    query: mileageQuery,
    handle: async ({ context, caller, query }) => ({
      advocates: mileageByAdvocate(await findTrips(context, caller, query)),
    }),
  }),
  endpoint({
    method: 'GET',
    url: '/mileage/trips',
    summary: 'One advocate’s mileage log for a month',
    access: 'coordinator',
    query: mileageQuery.fork('advocateId', (id) => id.required()),
    handle: async ({ context, caller, query }) => ({
      trips: await findTrips(context, caller, query),
    }),
  }),
  endpoint({
    method: 'GET',
    url: '/exports/mileage.csv',
    summary: 'A month’s mileage as CSV, one row a leg',
    access: 'coordinator',
    query: mileageQuery,
    async handle({ context, caller, query, reply }) {
      const csv = await exportMileage(context, caller, query);
      reply.type(`${CSV_MIME_TYPE}; charset=utf-8`);
      reply.header('content-disposition', `attachment; filename="${mileageFileName(query.month)}"`);
      return csv;
    },
  }),
];

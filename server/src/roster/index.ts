import { rosterChunkSchema, rosterSettingsSchema } from '@porchlight/domain';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { getRosterSettings, importRoster, previewRoster, saveRosterSettings } from './service';

const CHUNK_BODY_LIMIT = 2 * 1024 * 1024;

export const roster: Feature = {
  endpoints: [
    endpoint({
      method: 'POST',
      url: '/roster/preview',
      summary: 'What importing these students would do',
      access: 'coordinator',
      body: rosterChunkSchema,
      bodyLimit: CHUNK_BODY_LIMIT,
      handle: async ({ context, caller, body }) => ({
        results: await previewRoster(context, caller, body),
      }),
    }),
    endpoint({
      method: 'POST',
      url: '/roster/import',
      summary: 'Add or update students by student number; safe to repeat',
      access: 'coordinator',
      body: rosterChunkSchema,
      bodyLimit: CHUNK_BODY_LIMIT,
      handle: async ({ context, caller, body }) => ({
        results: await importRoster(context, caller, body),
      }),
    }),
    endpoint({
      method: 'GET',
      url: '/roster/settings',
      summary: 'The remembered column mappings and school names',
      access: 'coordinator',
      handle: ({ context, caller }) => getRosterSettings(context, caller),
    }),
    endpoint({
      method: 'PUT',
      url: '/roster/settings',
      summary: 'Remember column mappings and school names',
      access: 'coordinator',
      body: rosterSettingsSchema,
      handle: ({ context, caller, body }) => saveRosterSettings(context, caller, body),
    }),
  ],
};

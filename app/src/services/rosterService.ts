import type { RosterChunk, RosterResult, RosterSettings } from '@porchlight/domain';
import type { Api } from '../api/types';

type Results = { results: RosterResult[] };

export const rosterService = (api: Api) => ({
  preview: (chunk: RosterChunk) => api.post<Results>('/roster/preview', chunk),
  import: (chunk: RosterChunk) => api.post<Results>('/roster/import', chunk),
  settings: () => api.get<RosterSettings>('/roster/settings'),
  saveSettings: (settings: RosterSettings) => api.put<RosterSettings>('/roster/settings', settings),
});

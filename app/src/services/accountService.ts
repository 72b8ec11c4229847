import { MAX_PAGE_SIZE, refuse } from '@porchlight/domain';
import type { Page, PasswordChange, ResetConfirmation, SignedInDevice } from '@porchlight/domain';
import axios from 'axios';
import type { Api } from '../api/types';

const PROBE_TIMEOUT_MS = 10_000;

/** Asked before there is a client. A Wi-Fi sign-in page answers 200 too, so the reply is read. */
export async function assertServerAnswers(address: string): Promise<void> {
  const reply = await axios
    .get(`${address}/api/health`, { timeout: PROBE_TIMEOUT_MS })
    .catch(() => undefined);
  if (reply?.data?.service === 'porchlight') return;
  throw refuse.invalid({
    address: 'No Porchlight server answered there. Check the address and your connection.',
  });
}

export const accountService = (api: Api) => ({
  requestCode: (email: string) => api.postSignedOut('/auth/reset', { email }),
  checkCode: (email: string, code: string) =>
    api.postSignedOut('/auth/reset/check', { email, code }),
  confirmReset: (confirmation: ResetConfirmation) =>
    api.postSignedOut('/auth/reset/confirm', confirmation),
  changePassword: (change: PasswordChange) => api.post('/auth/password', change),
  devices: () => api.get<Page<SignedInDevice>>('/auth/sessions', { limit: MAX_PAGE_SIZE }),
  signOutDevice: (id: string) => api.delete(`/auth/sessions/${id}`),
});

import { SECOND } from '../auth/limits';
import type { Feature } from '../feature';
import { sendDueMail } from './outbox';

export const mail: Feature = {
  jobs: [{ name: 'send waiting mail', everyMs: 3 * SECOND, run: sendDueMail }],
};

import { text } from 'node:stream/consumers';
import { field, invitationSchema, validate, type Invitation } from '@porchlight/domain';
import type { AdminCommand } from '../feature';
import { sendDueMail } from '../mail/outbox';
import { MAIL_SETTINGS } from '../settings';
import { createUser } from './createUser';

const optionsSchema = invitationSchema
  .append<Invitation & { district: string }>({
    district: field.id().required().label('--district'),
  })
  .fork('role', (role) => role.label('--role'))
  .fork('email', (email) => email.label('--email'))
  .fork('name', (name) => name.label('--name'));

const readPassword = async () => (await text(process.stdin)).replace(/\r?\n$/, '');

export const createUserCommand: AdminCommand = {
  name: 'create-user',
  usage: '--district ID --role advocate|coordinator --email EMAIL --name NAME [--password-stdin]',
  options: {
    district: { type: 'string' },
    role: { type: 'string' },
    email: { type: 'string' },
    name: { type: 'string' },
    'password-stdin': { type: 'boolean' },
  },
  needs: (options) => (options['password-stdin'] ? [] : MAIL_SETTINGS),
  async run(context, options) {
    const { district: districtId, ...person } = validate(optionsSchema, options);
    const password = options['password-stdin'] ? await readPassword() : undefined;
    const user = await createUser(context, { districtId, ...person, password });
    await sendDueMail(context, user.id);
    return user;
  },
};

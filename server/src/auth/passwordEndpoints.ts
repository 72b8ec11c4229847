import {
  passwordChangeSchema,
  resetCodeSchema,
  resetRequestSchema,
  resetSchema,
} from '@porchlight/domain';
import { endpoint } from '../http/endpoint';
import { changePassword } from './changePassword';
import { checkCode, confirmReset, requestReset } from './reset';
import { withSource } from './source';

export const passwordEndpoints = [
  endpoint({
    method: 'POST',
    url: '/auth/reset',
    summary: 'Mail a code, if the address has an account',
    access: 'public',
    body: resetRequestSchema,
    status: 202,
    async handle({ context, body }) {
      await requestReset(context, body.email);
      return {};
    },
  }),
  endpoint({
    method: 'POST',
    url: '/auth/reset/check',
    summary: 'Check a mailed code without using it up',
    access: 'public',
    body: resetCodeSchema,
    status: 204,
    handle: (call) => withSource(call, (source) => checkCode(call.context, call.body, source)),
  }),
  endpoint({
    method: 'POST',
    url: '/auth/reset/confirm',
    summary: 'Choose a password with the code from a reset or an invitation',
    access: 'public',
    body: resetSchema,
    status: 204,
    handle: (call) => withSource(call, (source) => confirmReset(call.context, call.body, source)),
  }),
  endpoint({
    method: 'POST',
    url: '/auth/password',
    summary: 'Change your password, and end your other sessions',
    access: 'staff',
    body: passwordChangeSchema,
    status: 204,
    handle: (call) =>
      withSource(call, (source) => changePassword(call.context, call.caller, call.body, source)),
  }),
];

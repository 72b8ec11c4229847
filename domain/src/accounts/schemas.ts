import Joi from 'joi';
import { field } from '../common';
import { ROLE_LABELS } from './types';
import type {
  Invitation,
  PasswordChange,
  RefreshRequest,
  ResetConfirmation,
  SignInRequest,
  UserEdit,
} from './types';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 256;

const email = field.email().required();
const name = field.text(120).replace(/\s+/g, ' ').label('Name');
const role = field.oneOf(Object.keys(ROLE_LABELS)).label('Role');
// Never trimmed: a space is part of a password like any other character.
const password = Joi.string().max(MAX_PASSWORD_LENGTH).required().label('Password');
const newPassword = password.min(MIN_PASSWORD_LENGTH);
const code = Joi.string()
  .replace(/[\s-]/g, '')
  .length(CODE_LENGTH)
  .required()
  .label('Code')
  .messages({ 'string.length': `Enter all ${CODE_LENGTH} digits of the code.` });

export const signInSchema = Joi.object<SignInRequest>({ email, password, cookie: Joi.boolean() });

export const refreshSchema = Joi.object<RefreshRequest>({
  refreshToken: Joi.string().max(1000).empty(Joi.valid('', null)),
  userId: field.id(),
});

export const resetRequestSchema = Joi.object<{ email: string }>({ email });
export const resetCodeSchema = Joi.object<Omit<ResetConfirmation, 'password'>>({ email, code });
export const resetSchema = Joi.object<ResetConfirmation>({ email, code, password: newPassword });

export const newPasswordSchema = Joi.object<{ password: string }>({ password: newPassword });

export const passwordChangeSchema = Joi.object<PasswordChange>({
  currentPassword: password.label('Current password'),
  password: newPassword,
});

/** A form asks for a new password twice. The server is sent it once. */
export function withPasswordRepeated<Fields>(schema: Joi.ObjectSchema<Fields>) {
  const repeated = Joi.valid(Joi.ref('password'))
    .strip()
    .messages({ 'any.only': 'The two passwords differ. Type it again.' });
  return schema.concat(Joi.object({ repeated }));
}

export const invitationSchema = Joi.object<Invitation>({
  id: field.id(),
  name: name.required(),
  email,
  role: role.required(),
});

export const userEditSchema = Joi.object<UserEdit>({ active: Joi.boolean(), role, name });

export const handOverSchema = Joi.object<{ advocateId: string }>({
  advocateId: field.id().empty(null).required().label('Advocate'),
});

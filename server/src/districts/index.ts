import { field, isTimeZone, validate } from '@porchlight/domain';
import Joi from 'joi';
import type { Feature } from '../feature';
import { createDistrict } from './service';

const optionsSchema = Joi.object<{ name: string; 'time-zone': string }>({
  name: field.text(120).label('--name').required(),
  'time-zone': Joi.string()
    .label('--time-zone')
    .required()
    // Intl would also take EST, which has no summer time, and an offset, which PostgreSQL reverses.
    .custom((timeZone: string, helpers) =>
      /\/|^UTC$/i.test(timeZone) && isTimeZone(timeZone)
        ? new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone
        : helpers.message({ custom: '{#label} must be a name such as America/Chicago' }),
    ),
});

export const districts: Feature = {
  commands: [
    {
      name: 'create-district',
      usage: '--name NAME --time-zone ZONE',
      options: { name: { type: 'string' }, 'time-zone': { type: 'string' } },
      run(context, options) {
        const { name, 'time-zone': timeZone } = validate(optionsSchema, options);
        return createDistrict(context, { name, timeZone });
      },
    },
  ],
};

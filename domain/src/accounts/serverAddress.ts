import Joi from 'joi';
import { field } from '../common';

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/;

const LOCAL_HOSTS = [
  /^(localhost|.+\.local)$/,
  /^(127|10)(\.\d+){3}$/,
  /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1|f[cd][\da-f]{2}:.*)\]$/,
];

/** Takes a bare name or a pasted link to any page, and gives the server's origin. */
export const serverAddressSchema = Joi.object<{ address: string }>({
  address: field
    .text(500)
    .lowercase()
    .required()
    .label('Server address')
    .custom((typed: string, helpers) => {
      const [, scheme = 'https', host, port = ''] = ADDRESS.exec(typed) ?? [];
      if (!host)
        return helpers.message({ custom: 'Enter an address like porchlight.district.org.' });
      if (scheme === 'http' && !LOCAL_HOSTS.some((local) => local.test(host))) {
        return helpers.message({
          custom: 'Start the address with https://, to keep records private.',
        });
      }
      return `${scheme}://${host}${port}`;
    }),
});

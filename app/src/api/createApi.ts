import type { AxiosRequestConfig } from 'axios';
import { isUnauthorized, type Http } from './http';
import type { Session } from './session';
import type { Api, EndReason } from './types';

/** A 401 gets one refresh. If that is refused too, the session is over. */
export function createApi(
  http: Http,
  session: Session,
  onRefused: (reason: EndReason) => void,
): Api {
  const token = (refused?: string) =>
    session.token(refused).catch((error: unknown) => {
      if (isUnauthorized(error)) onRefused(error.code === 'deactivated' ? error.code : 'expired');
      throw error;
    });

  async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const accessToken = await token();
    try {
      return await http<Reply>(request, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return http<Reply>(request, await token(accessToken));
    }
  }

  return {
    get: (url, params, config) => send({ ...config, method: 'GET', url, params }),
    post: (url, data = {}, config) => send({ ...config, method: 'POST', url, data }),
    postSignedOut: (url, data, config) => http({ ...config, method: 'POST', url, data }),
    put: (url, data = {}, config) => send({ ...config, method: 'PUT', url, data }),
    patch: (url, data = {}, config) => send({ ...config, method: 'PATCH', url, data }),
    delete: (url) => send({ method: 'DELETE', url }),
  };
}

import { Refusal, type ErrorBody } from '@porchlight/domain';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import { OFFLINE } from './types';

// Long enough for a page of the feed on one bar of signal.
const TIMEOUT_MS = 30_000;

export type Http = <Reply>(request: AxiosRequestConfig, accessToken?: string) => Promise<Reply>;

interface HttpParts {
  apiUrl: string;
  adapter?: AxiosAdapter;
  /** Once it fires, no request leaves and no reply is heard. */
  closed: AbortSignal;
  /** Called as a request leaves. What it returns is told whether the server answered. */
  onSend: () => (reached: boolean) => void;
}

export const unreachable = () =>
  new Refusal(0, {
    code: OFFLINE,
    message: 'Porchlight can’t reach the server. Check your connection and try again.',
  });

export const isUnauthorized = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status === 401;

const hasType = ({ headers }: AxiosResponse, type: string) =>
  String(headers['content-type']).includes(type);

/** Undefined unless the reply is a refusal by our own server. */
function refusalIn(response: AxiosResponse): Refusal | undefined {
  if (response.status < 400 || !hasType(response, 'json')) return undefined;
  const isBytes = response.config.responseType === 'arraybuffer';
  const body: { error?: ErrorBody; current?: unknown } | null = isBytes
    ? JSON.parse(strFromU8(new Uint8Array(response.data)))
    : response.data;
  return body?.error?.code ? new Refusal(response.status, body.error, body.current) : undefined;
}

export function createHttp({ apiUrl, adapter, closed, onSend }: HttpParts): Http {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter,
    signal: closed,
    timeout: TIMEOUT_MS,
    withCredentials: true,
    validateStatus: null,
  });

  return async (request, accessToken) => {
    const headers = { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    const onReach = onSend();
    const response = await instance.request({ ...request, headers }).catch(() => undefined);
    if (closed.aborted) throw unreachable();
    // A Wi-Fi sign-in page answers 200 to anything, and the API never sends a page.
    if (response && response.status < 300 && !hasType(response, 'html')) {
      onReach(true);
      return response.data;
    }
    const refusal = response && refusalIn(response);
    if (!request.signal?.aborted) onReach(refusal !== undefined);
    throw refusal ?? unreachable();
  };
}

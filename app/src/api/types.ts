import type { AxiosRequestConfig } from 'axios';

/** The `code` of the Refusal that a call throws when it gets no usable reply. */
export const OFFLINE = 'offline';

type Send = <Reply>(path: string, body?: unknown, config?: AxiosRequestConfig) => Promise<Reply>;

/** Paths are under /api. Every failure is a Refusal. */
export interface Api {
  get: <Reply>(path: string, query?: object, config?: AxiosRequestConfig) => Promise<Reply>;
  post: Send;
  /** For the calls that come before signing in. */
  postSignedOut: Send;
  put: Send;
  patch: Send;
  delete: (path: string) => Promise<void>;
}

/**
 * Why a session ended: the user signed out, the server no longer accepts it, the account was
 * deactivated, or the device went 30 days without reaching the server.
 */
export type EndReason = 'signedOut' | 'expired' | 'deactivated' | 'locked';

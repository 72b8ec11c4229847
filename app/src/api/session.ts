// Who is signed in on this device, and their tokens. Whatever sends or replaces the refresh token
// holds one lock, since tabs share a cookie and the server ends a session whose token is reused.
import { refuse, type Credentials, type SessionTokens, type User } from '@porchlight/domain';
import type { Device } from '../platform/device.types';
import { isUnauthorized, unreachable, type Http } from './http';
import type { EndReason } from './types';

/** Stored unencrypted, so it holds nothing personal. */
export interface SessionRecord {
  id: string;
  userId: string;
  ended?: EndReason;
  /** The server has heard that it ended. */
  revoked?: boolean;
}

type Tokens = Partial<Omit<SessionTokens, 'user'> & { userId: string }>;

export class Session {
  private readonly key: string;
  private own?: SessionRecord;
  private accessToken?: string;
  private refreshing?: Promise<string>;

  constructor(
    private readonly device: Device,
    private readonly http: Http,
    namespace: string,
  ) {
    this.key = `${namespace}session`;
  }

  /** Takes up the stored session, unless it has ended. */
  async resume(): Promise<SessionRecord | null> {
    const record = await this.readRecord();
    if (record && !record.ended) {
      this.own = record;
      const { accessToken, userId } = await this.readTokens();
      // A sign-in that was cut short can leave the next user's tokens beside this record.
      if (userId === record.userId) this.accessToken = accessToken;
    }
    return record;
  }

  async begin(credentials: Credentials): Promise<User> {
    // The last chance, since signing in replaces the token that names the old session.
    await this.revoke();
    return this.device.tabs.exclusive(this.key, async () => {
      const data = { ...credentials, ...(!this.device.secrets && { cookie: true }) };
      const { user } = await this.obtainTokens('/auth/login', data);
      const record = { id: this.device.crypto.newId(), userId: user.id };
      await this.writeRecord(record);
      this.own = record;
      return user;
    });
  }

  /** False once this tab or another has signed out, or signed in afresh. */
  async isCurrent(): Promise<boolean> {
    const record = await this.readRecord();
    return record !== null && record.id === this.own?.id && !record.ended;
  }

  /** Needs no signal, and from here on no tab refreshes. */
  async end(reason: EndReason): Promise<void> {
    if (!this.own) return;
    // Full storage must not keep anyone signed in.
    await this.writeRecord({ ...this.own, ended: reason }).catch(() =>
      this.device.storage.removeItem(this.key),
    );
  }

  /** Tells the server of a session that ended here. Without signal it is left for the next call. */
  revoke(): Promise<void> {
    const tellServer = async () => {
      const record = await this.readRecord();
      if (!record?.ended || record.revoked) return;
      const { refreshToken } = await this.readTokens();
      const data = { refreshToken, userId: record.userId };
      await this.http({ method: 'POST', url: '/auth/logout', data }).catch((error: unknown) => {
        if (!isUnauthorized(error)) throw error;
      });
      await this.device.secrets?.remove(this.key);
      await this.writeRecord({ ...record, revoked: true });
    };
    return this.device.tabs.exclusive(this.key, tellServer).catch(() => {});
  }

  /** An access token other than `refused`. Callers that need a new one share one refresh. */
  async token(refused?: string): Promise<string> {
    if (this.accessToken && this.accessToken !== refused) return this.accessToken;
    this.refreshing ??= this.device.tabs
      .exclusive(this.key, () => this.refresh())
      .finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  private async refresh(): Promise<string> {
    if (!(await this.isCurrent())) throw refuse.noSession();
    const { refreshToken } = await this.readTokens();
    const request = { refreshToken, userId: this.own?.userId };
    return (await this.obtainTokens('/auth/refresh', request)).accessToken;
  }

  private async obtainTokens(url: string, data: object): Promise<SessionTokens> {
    const reply = await this.http<SessionTokens | null>({ method: 'POST', url, data });
    if (!reply?.accessToken) throw unreachable();
    const { accessToken, refreshToken, user } = reply;
    const tokens: Tokens = { accessToken, refreshToken, userId: user.id };
    // Stored before use: using the new pair tells the server that the old one will not come again.
    await this.device.secrets?.set(this.key, JSON.stringify(tokens));
    this.accessToken = accessToken;
    return reply;
  }

  private async readTokens(): Promise<Tokens> {
    return JSON.parse((await this.device.secrets?.get(this.key)) ?? '{}');
  }

  private async readRecord(): Promise<SessionRecord | null> {
    return JSON.parse((await this.device.storage.getItem(this.key)) ?? 'null');
  }

  private async writeRecord(record: SessionRecord): Promise<void> {
    await this.device.storage.setItem(this.key, JSON.stringify(record));
    this.device.tabs.announce();
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { createClient, type Client, type SaveOptions } from '@porchlight/app/client';
import { createTabs } from '@porchlight/app/platform/tabs';
import type { Credentials } from '@porchlight/domain';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { ManualClock, MemoryStorage, testCrypto } from './hardware';

/** Stands between a phone and the server. `send` really sends the request. */
export type Network = (
  send: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<Partial<AxiosResponse>>;

export const goodSignal: Network = (send) => send();
export const noSignal: Network = () => Promise.reject(new Error('Network Error'));
export const lostReplies: Network = (send, request) => send().then(() => noSignal(send, request));

const overHttp = axios.getAdapter('http');

/** The app's real client on stand-in hardware, talking to a real server. */
export class TestPhone {
  readonly storage = new MemoryStorage();
  readonly keychain = new MemoryStorage();
  readonly clock = new ManualClock();
  network = goodSignal;
  client!: Client;
  private readonly tabs = createTabs();

  constructor(private readonly baseUrl: string) {}

  static async signedIn(baseUrl: string, credentials: Credentials) {
    const phone = new TestPhone(baseUrl);
    await phone.signIn(credentials);
    return phone;
  }

  get session() {
    return this.client.stores.session.getState();
  }

  get work() {
    return this.client.stores.work.getState();
  }

  get queue() {
    return this.client.stores.queue.getState();
  }

  /** Closes the app if it is open, and opens it. */
  async launch() {
    this.client?.close();
    const { baseUrl, storage, keychain, clock, tabs } = this;
    this.client = createClient({
      baseUrl,
      storage,
      clock,
      tabs,
      secrets: { get: keychain.getItem, set: keychain.setItem, remove: keychain.removeItem },
      crypto: testCrypto,
      adapter: async (config) => ({
        config,
        ...(await this.network(() => overHttp({ ...config, proxy: false }), config)),
      }),
    });
    await this.client.open();
  }

  async signIn({ email, password }: Credentials) {
    await this.launch();
    await this.client.signIn({ email, password });
    await this.client.syncNow();
  }

  /** Syncs once, on the network given, which stays in place afterwards. */
  sync(network = goodSignal) {
    this.network = network;
    return this.client.syncNow();
  }

  /** Saves one change, and waits for the sync that follows to succeed or fail. */
  async save(entity: string, payload: object, options?: SaveOptions) {
    await this.client.save([{ entity, payload }], options);
    await this.atRest();
  }

  record({ id }: { id: string }, outcome: object, options?: SaveOptions) {
    return this.save('attempt', { assignmentId: id, ...outcome }, options);
  }

  async atRest() {
    do await sleep(1);
    while (this.queue.syncing);
  }

  /** All that storage holds, decrypted. */
  async storedText() {
    const texts = [...this.storage.entries].map(async ([key, value]) => {
      const [, namespace, owner] = /^((?:[^/]*\/){3}).*(@.*)$/.exec(key) ?? [];
      if (!owner) return value;
      const cipher = await testCrypto.cipherFor(`${namespace}key${owner}`);
      return gunzipSync(await cipher.open(Buffer.from(value, 'base64'))).toString();
    });
    return (await Promise.all(texts)).join('\n');
  }
}

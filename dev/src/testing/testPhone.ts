import { setTimeout as sleep } from 'node:timers/promises';
import { createClient, type Client, type SaveOptions } from '@porchlight/app/client';
import { gzip } from '@porchlight/app/platform/gzip';
import { createTabs } from '@porchlight/app/platform/tabs';
import { Vault } from '@porchlight/app/sync/vault';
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
export const answering =
  (status: number, type: string, data: string): Network =>
  async () => ({ status, headers: { 'content-type': type }, data });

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
      gzip,
      nextPaint: async () => {},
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
    const entries = await this.sealedEntries();
    return JSON.stringify(await Promise.all(entries.map(({ vault, name }) => vault.read(name))));
  }

  /** Rewrites the stored entries whose name matches. Undefined leaves one unreadable. */
  async tamperWith(names: RegExp, change: (value: unknown) => unknown) {
    for (const { vault, name, key } of await this.sealedEntries()) {
      if (!names.test(name)) continue;
      const value = change(await vault.read(name));
      await (value ? vault.write(name, value) : this.storage.setItem(key, 'damaged'));
    }
  }

  private sealedEntries() {
    const device = { storage: this.storage, crypto: testCrypto, gzip };
    const found = [...this.storage.entries.keys()].map((key) =>
      /^((?:[^/]*\/){3})(.*)@(.*)$/.exec(key),
    );
    return Promise.all(
      found.filter(Boolean).map(async ([key, namespace, name, userId]) => ({
        key,
        name,
        vault: await Vault.open(device, namespace, userId),
      })),
    );
  }
}

/** A network on which one request reaches the server, and its reply waits for `release`. */
export function heldReply() {
  let [arrive, release] = [() => {}, () => {}];
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const network: Network = async (send) => {
    const reply = await send();
    arrive();
    await released;
    return reply;
  };
  return { network, arrived, release };
}

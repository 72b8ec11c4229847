import { createClient, type Client, type ClientParts } from '@porchlight/app/client';
import type { DeviceStorage, Tabs } from '@porchlight/app/platform/device.types';
import { gzip } from '@porchlight/app/platform/gzip';
import { createTabs } from '@porchlight/app/platform/tabs';
import type { UserRow } from '@porchlight/server/team/rows';
import axios from 'axios';
import { ManualClock, MemoryStorage, testCrypto } from '../testing/hardware';
import { checkNothingVanished } from './checks';
import { transmit } from './network';
import type { Request } from './server';
import { count, strikes, type World } from './world';

const forever = () => new Promise<never>(() => {});

/** The app's real client, once for each open tab, on storage that fails and power that cuts out. */
export class Device {
  readonly clock = new ManualClock();
  clients: Client[] = [];
  private readonly storage = new MemoryStorage();
  private readonly keychain = new MemoryStorage();
  private readonly signingIn = new Set<Client>();

  constructor(
    readonly world: World,
    readonly name: string,
    readonly user: UserRow,
    private readonly tabCount = 1,
  ) {}

  get signedInClients(): Client[] {
    return this.clients.filter(({ stores }) => stores.session.getState().phase === 'signedIn');
  }

  /** Kills the app wherever it has got to, and opens it again. */
  restart(): void {
    for (const client of this.clients) client.close();
    this.clients = [];
    const locks = createTabs();
    const listeners = new Map<number, () => void>();
    for (let tab = 0; tab < this.tabCount; tab++) {
      this.openTab(this.clients, tab, {
        exclusive: locks.exclusive,
        announce: () => listeners.forEach((hear, other) => other !== tab && this.soon(hear)),
        onAnnouncement(hear) {
          listeners.set(tab, hear);
          return () => listeners.delete(tab);
        },
      });
    }
  }

  signInIfOut(): void {
    const [client] = this.clients;
    const isOut = (one: Client) => one.stores.session.getState().phase === 'signedOut';
    if (!client || !this.clients.some(isOut) || this.signingIn.has(client)) return;
    if (this.signedInClients.length > 0) return this.restart();
    this.signingIn.add(client);
    const done = () => this.signingIn.delete(client);
    client.signIn({ email: this.user.email, password: '' }).then(done, done);
  }

  private soon(step: () => unknown): void {
    if (strikes(this.world, 'tab told late', 0.1)) this.world.underWay.push(() => void step());
    else step();
  }

  private openTab(launch: Client[], tab: number, tabs: Tabs): void {
    if (launch !== this.clients) return;
    const { getItem, setItem, removeItem } = this.unreliable(this.keychain, launch);
    const client = createClient({
      baseUrl: '',
      storage: this.unreliable(this.storage, launch),
      secrets: { get: getItem, set: setItem, remove: removeItem },
      crypto: { ...testCrypto, newId: this.world.dice.id },
      gzip,
      clock: this.clock,
      nextPaint: async () => {},
      tabs,
      adapter: this.adapter,
      onSessionEnded: () => this.openTab(launch, tab, tabs),
    });
    launch[tab] = client;
    // A second tab rightly lags behind the first.
    if (this.tabCount === 1) {
      client.stores.work.subscribe((work) => checkNothingVanished(this, work));
    }
    void client.open();
  }

  private readonly adapter: ClientParts['adapter'] = async (config) => {
    const reply = await transmit(this.world, this.user, {
      method: config.method?.toUpperCase() as Request['method'],
      url: axios.getUri(config),
      authorization: String(config.headers.Authorization),
      body: config.data,
    });
    if (!reply) throw new Error('Network Error');
    const { status, type, body } = reply;
    return { config, status, statusText: '', headers: { 'content-type': type }, data: body };
  };

  private unreliable(storage: MemoryStorage, launch: Client[]): DeviceStorage {
    const { world } = this;
    const attempt = async (write: () => Promise<void>) => {
      if (strikes(world, 'write slow', 0.05))
        await new Promise<void>((go) => world.underWay.push(go));
      if (launch === this.clients && strikes(world, 'killed between writes', 0.02)) this.restart();
      if (launch !== this.clients) return forever();
      if (strikes(world, 'write failed', 0.02)) throw new Error('disk I/O error');
      if (strikes(world, 'storage full', 0.005)) throw new Error('database or disk is full');
      count(world, 'storage write');
      return write();
    };
    return {
      getItem: storage.getItem,
      getAllKeys: storage.getAllKeys,
      setItem: (key, value) => attempt(() => storage.setItem(key, value)),
      removeItem: (key) => attempt(() => storage.removeItem(key)),
    };
  }
}

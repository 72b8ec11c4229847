// A client serves one session. When that ends it falls silent for good, and the app makes another.
import { refuse, type Credentials } from '@porchlight/domain';
import type { AxiosAdapter } from 'axios';
import { createApi } from '../api/createApi';
import { createHttp, unreachable } from '../api/http';
import { Session } from '../api/session';
import type { Device } from '../platform/device.types';
import { createServices } from '../services';
import { createStores, showSignedOut } from '../stores';
import { emptyHead, readHead, writeHead, type CacheHead } from '../sync/cacheHead';
import { createSyncLoop } from '../sync/syncLoop';
import { Vault, wipeCaches } from '../sync/vault';
import type { Client, EndReason } from './types';
import { Workspace } from './workspace';

/** Unsent work is stored under it, so a release that raises it must carry that work over. */
const STORAGE_VERSION = 1;
const FIRST_SCREEN_MS = 1500;
const LOCK_AFTER_MS = 30 * 24 * 60 * 60_000;

export interface ClientParts extends Device {
  /** The server's address, without /api. Empty in a browser for the page's own. */
  baseUrl: string;
  onSessionEnded?: () => void;
  /** Carries requests in place of the platform's own network. */
  adapter?: AxiosAdapter;
}

export function createClient({ baseUrl, onSessionEnded, adapter, ...device }: ClientParts): Client {
  const { clock, tabs } = device;
  const namespace = `porchlight/${STORAGE_VERSION}/${encodeURIComponent(baseUrl)}/`;
  const apiUrl = `${baseUrl}/api`;
  const life = new AbortController();
  const closed = life.signal;
  const stores = createStores();
  const http = createHttp({ apiUrl, adapter, closed, onSend });
  const session = new Session(device, http, namespace);
  const services = createServices(createApi(http, session, (reason) => void end(reason)));
  const runSync = createSyncLoop({ clock, closed, sync, onState: stores.queue.setState });
  let workspace: Workspace | undefined;
  let ending: Promise<void> | undefined;
  let networksLost = 0;

  const isLocked = ({ reachedAt }: CacheHead) =>
    clock.now() - Date.parse(reachedAt) > LOCK_AFTER_MS;

  function signedIn(): Workspace {
    if (!workspace) throw refuse.noSession();
    return workspace;
  }

  function onReach(online: boolean) {
    const queue = stores.queue.getState();
    if (!workspace || queue.online === online) return;
    stores.queue.setState({ online });
    // Either the queue can go now, or the loop should start looking for the server.
    if (!queue.syncing) void runSync();
  }

  function onSend() {
    const lostBefore = networksLost;
    // A reply that was on its way when the network went is no sign that it is back.
    return (reached: boolean) => lostBefore === networksLost && onReach(reached);
  }

  async function sync() {
    if (!workspace) return session.revoke();
    if (!(await session.isCurrent())) return end('signedOut');
    return isLocked(workspace.cache.head) ? end('locked') : workspace.sync();
  }

  async function followOtherTabs() {
    await ((await session.isCurrent()) ? signedIn().catchUp() : end('signedOut'));
  }

  async function enter(vault: Vault, head: CacheHead) {
    workspace = new Workspace({ device, vault, service: services.sync, stores, closed }, head);
    await workspace.open();
    // Each sync reads the same storage, and reports it if that fails.
    const stopFollowing = tabs.onAnnouncement(() => followOtherTabs().catch(() => {}));
    closed.addEventListener('abort', stopFollowing);
    const cancel = clock.after(FIRST_SCREEN_MS, () => workspace?.finishOpening().catch(() => {}));
    closed.addEventListener('abort', cancel);
    void runSync();
  }

  async function forget(reason: EndReason) {
    if (!(await session.isCurrent())) return;
    if (reason === 'expired') await workspace?.noteRecentWork().catch(() => {});
    await session.end(reason).finally(() => wipeCaches(device, namespace));
  }

  function end(reason: EndReason): Promise<void> {
    life.abort();
    // If the wipe fails, the next launch finishes it.
    ending ??= forget(reason)
      .catch(() => {})
      .then(() => {
        showSignedOut(stores, reason);
        onSessionEnded?.();
      });
    return ending;
  }

  async function resume() {
    const record = await session.resume();
    if (!record || record.ended) {
      showSignedOut(stores, record?.ended);
      await wipeCaches(device, namespace);
      return void runSync();
    }
    const vault = await Vault.open(device, namespace, record.userId);
    const head = await readHead(vault);
    if (!head) return end('expired');
    return isLocked(head) ? end('locked') : enter(vault, head);
  }

  async function signIn(credentials: Credentials) {
    const { id } = await session.begin(credentials);
    const [{ user, district, cursor }, vault] = await Promise.all([
      services.sync.pull({ records: false }),
      Vault.open(device, namespace, id),
      wipeCaches(device, namespace),
    ]);
    if (!district) throw unreachable();
    const head = emptyHead({ user, district, reachedAt: new Date(clock.now()).toISOString() });
    // A coordinator's device loads no records, so that was its whole first sync.
    if (user.role === 'coordinator') head.cursor = cursor;
    await writeHead(vault, head);
    await enter(vault, head);
  }

  return {
    services,
    stores,
    drafts: {
      read: async (key) => signedIn().outbox.readDraft(key),
      write: async (key, draft) => signedIn().outbox.writeDraft(key, draft),
      clear: async (key) => signedIn().outbox.removeDraft(key),
    },
    newId: device.crypto.newId,
    // Storage that cannot be read now is left as it is, for the next sign-in to find.
    open: () => resume().catch(() => showSignedOut(stores)),
    close: () => life.abort(),
    signIn,
    signOut: () => end('signedOut'),
    async save(changes, options) {
      await signedIn().save(changes, options);
      void device.nextPaint().then(runSync);
    },
    syncNow: () => runSync().then(() => ending),
    networkChanged(connected) {
      // Once signed in, only a reply from the server counts as being back.
      if (!connected || !workspace) stores.queue.setState({ online: connected });
      if (connected) void runSync();
      else networksLost++;
    },
    discardRefused: async (changeId) => signedIn().discardRefused(changeId),
    discardUnreadable: async () => signedIn().outbox.discardUnreadable(),
    loadYear: async (year) => signedIn().earlier.loadYear(year),
    loadAssignments: async (ids) => signedIn().earlier.loadAssignments(ids),
    markOpened: (assignmentId) => workspace?.markOpened(assignmentId),
    keepListed: (assignments) => workspace?.kept.keepListed(assignments),
    keepOpened: (assignment) => workspace?.kept.keepOpened(assignment),
    authorization: async () => ({ apiUrl, accessToken: await session.token() }),
  };
}

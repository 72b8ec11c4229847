// One user's entries for one server. Each is JSON, gzipped, encrypted and written as base64.
import { fromByteArray, toByteArray } from 'base64-js';
import type { Cipher, Device, DeviceStorage } from '../platform/device.types';

/** Entries under this name are copies of what the server has. */
export const CACHE = 'cache/';

/** As browsers, Android and iOS word it. AsyncStorage gives no error codes. */
export const isStorageFull = (error: unknown) => /quota|full|space/i.test(String(error));

async function removeWhere(storage: DeviceStorage, matches: (key: string) => boolean) {
  for (const key of await storage.getAllKeys()) if (matches(key)) await storage.removeItem(key);
}

/** Removes every user's cache for one server, and leaves their unsent work. */
export function wipeCaches({ storage, tabs }: Device, namespace: string): Promise<void> {
  return tabs.exclusive(namespace + CACHE, () =>
    removeWhere(storage, (key) => key.startsWith(namespace + CACHE)),
  );
}

export class Vault {
  private readonly remembered = new Map<string, { text: string | null; value: unknown }>();

  private constructor(
    private readonly device: Device,
    private readonly cipher: Cipher,
    private readonly namespace: string,
    private readonly suffix: string,
  ) {}

  static async open(device: Device, namespace: string, userId: string): Promise<Vault> {
    const suffix = `@${userId}`;
    const cipher = await device.crypto.cipherFor(`${namespace}key${suffix}`);
    return new Vault(device, cipher, namespace, suffix);
  }

  exclusive<Result>(lockName: string, work: () => Promise<Result>): Promise<Result> {
    return this.device.tabs.exclusive(this.namespace + lockName, work);
  }

  /** Undefined when the entry is missing or damaged. A storage that cannot be read rejects. */
  async read<Value>(name: string): Promise<Value | undefined> {
    return this.decode(await this.device.storage.getItem(this.keyOf(name)));
  }

  /** For an entry that is checked before every edit: it is decoded only when it has changed. */
  async reread<Value>(name: string): Promise<Value | undefined> {
    const text = await this.device.storage.getItem(this.keyOf(name));
    const known = this.remembered.get(name);
    const value = known?.text === text ? (known.value as Value) : await this.decode<Value>(text);
    this.remembered.set(name, { text, value });
    return value;
  }

  async write(name: string, value: unknown): Promise<void> {
    const packed = await this.device.gzip.pack(JSON.stringify(value));
    const text = fromByteArray(await this.cipher.seal(packed));
    await this.device.storage.setItem(this.keyOf(name), text);
    if (this.remembered.has(name)) this.remembered.set(name, { text, value });
  }

  remove(name: string): Promise<void> {
    return this.device.storage.removeItem(this.keyOf(name));
  }

  removeWhere(matches: (name: string) => boolean): Promise<void> {
    const { namespace, suffix } = this;
    return removeWhere(
      this.device.storage,
      (key) =>
        key.startsWith(namespace) &&
        key.endsWith(suffix) &&
        matches(key.slice(namespace.length, -suffix.length)),
    );
  }

  private async decode<Value>(text: string | null): Promise<Value | undefined> {
    if (text === null) return undefined;
    try {
      return JSON.parse(await this.device.gzip.unpack(await this.cipher.open(toByteArray(text))));
    } catch {
      return undefined;
    }
  }

  private keyOf(name: string): string {
    return this.namespace + name + this.suffix;
  }
}

// One user's entries for one server. Each is JSON, deflated, encrypted and written as base64.
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { Cipher, Device, DeviceStorage } from '../platform/device.types';

/** Entries under this name are copies of what the server has. */
export const CACHE = 'cache/';

// Higher levels take twice as long to save a twentieth more.
const COMPRESSION = { level: 3 } as const;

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
    const text = await this.device.storage.getItem(this.keyOf(name));
    if (text === null) return undefined;
    try {
      return JSON.parse(strFromU8(inflateSync(await this.cipher.open(toByteArray(text)))));
    } catch {
      return undefined;
    }
  }

  async write(name: string, value: unknown): Promise<void> {
    const sealed = await this.cipher.seal(deflateSync(strToU8(JSON.stringify(value)), COMPRESSION));
    await this.device.storage.setItem(this.keyOf(name), fromByteArray(sealed));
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

  private keyOf(name: string): string {
    return this.namespace + name + this.suffix;
  }
}

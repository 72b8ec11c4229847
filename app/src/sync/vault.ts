// One user's entries for one server. Each is JSON, gzipped, encrypted and written as base64.
import { fromByteArray, toByteArray } from 'base64-js';
import type { Cipher, Device } from '../platform/device.types';

/** Entries under this name are copies of what the server has. */
export const CACHE = 'cache/';

/** As browsers, Android and iOS word it. AsyncStorage gives no error codes. */
export const isStorageFull = (error: unknown) => /quota|full|space/i.test(String(error));

/** Removes every user's cache for one server, and leaves their unsent work. */
export function wipeCaches({ storage, tabs }: Device, namespace: string): Promise<void> {
  return tabs.exclusive(namespace + CACHE, async () => {
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(namespace + CACHE)) await storage.removeItem(key);
    }
  });
}

/** One accent would put a whole shelf on the slow paths for decoding and parsing. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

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
    const packed = await this.device.gzip.pack(asciiJson(value));
    const text = fromByteArray(await this.cipher.seal(packed));
    await this.device.storage.setItem(this.keyOf(name), text);
    if (this.remembered.has(name)) this.remembered.set(name, { text, value });
  }

  remove(name: string): Promise<void> {
    return this.device.storage.removeItem(this.keyOf(name));
  }

  /** Copies an entry as it is stored, readable or not. False when there is none. */
  async copy(name: string, to: string): Promise<boolean> {
    const text = await this.device.storage.getItem(this.keyOf(name));
    if (text !== null) await this.device.storage.setItem(this.keyOf(to), text);
    return text !== null;
  }

  /** The rest of each name that starts with the prefix. */
  async namesUnder(prefix: string): Promise<string[]> {
    const start = this.namespace + prefix;
    return (await this.device.storage.getAllKeys())
      .filter((key) => key.startsWith(start) && key.endsWith(this.suffix))
      .map((key) => key.slice(start.length, -this.suffix.length));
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

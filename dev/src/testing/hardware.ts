import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Cipher, Clock, DeviceStorage } from '@porchlight/app/platform/device.types';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** AsyncStorage's stand-in. `beforeWrite` can delay a write, or fail it by throwing. */
export class MemoryStorage implements DeviceStorage {
  readonly entries = new Map<string, string>();
  /** In characters, as a browser counts. */
  capacity = Infinity;
  beforeWrite: (key: string) => unknown = () => undefined;

  get size() {
    return [...this.entries].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  getItem = async (key: string) => this.entries.get(key) ?? null;

  getAllKeys = async () => [...this.entries.keys()];

  setItem = async (key: string, value: string) => {
    await this.beforeWrite(key);
    const growth = value.length - (this.entries.get(key)?.length ?? -key.length);
    if (growth > 0 && this.size + growth > this.capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.entries.set(key, value);
  };

  removeItem = async (key: string) => {
    await this.beforeWrite(key);
    this.entries.delete(key);
  };
}

/** Real AES-GCM, under a key that a test can derive from its name. */
export const testCrypto = {
  newId: (): string => randomUUID(),
  async cipherFor(name: string): Promise<Cipher> {
    const key = createHash('sha256').update(name).digest();
    return {
      async seal(plain) {
        const nonce = randomBytes(NONCE_LENGTH);
        const cipher = createCipheriv('aes-256-gcm', key, nonce);
        return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      },
      async open(sealed) {
        const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_LENGTH));
        cipher.setAuthTag(sealed.subarray(-TAG_LENGTH));
        const body = sealed.subarray(NONCE_LENGTH, -TAG_LENGTH);
        return Buffer.concat([cipher.update(body), cipher.final()]);
      },
    };
  },
};

/** A clock that can be wrong, and whose timers fire only when told to. */
export class ManualClock implements Clock {
  aheadMs = 0;
  readonly timers = new Set<{ delayMs: number; fire: () => unknown }>();

  now = () => Date.now() + this.aheadMs;

  fireTimers() {
    const due = [...this.timers];
    this.timers.clear();
    return Promise.all(due.map(({ fire }) => fire()));
  }

  after(delayMs: number, fire: () => unknown) {
    const timer = { delayMs, fire };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }
}

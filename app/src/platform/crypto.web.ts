import { createStore, get, update } from 'idb-keyval';
import type { DeviceCrypto } from './device.types';

const ALGORITHM = 'AES-GCM';
const NONCE_LENGTH = 12;

/** IndexedDB can hold a key that scripts may use but never read. */
async function keyNamed(name: string): Promise<CryptoKey> {
  const keys = createStore('porchlight', 'keys');
  const stored = await get<CryptoKey>(name, keys);
  if (stored) return stored;
  const fresh = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  // Another tab may have made one meanwhile.
  await update<CryptoKey>(name, (held) => held ?? fresh, keys);
  // Otherwise a browser that is short of space may clear unsent work.
  void navigator.storage.persist();
  return keyNamed(name);
}

export const deviceCrypto: DeviceCrypto = {
  newId: () => crypto.randomUUID(),
  async cipherFor(name) {
    const key = await keyNamed(name);
    return {
      async seal(plain) {
        const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
        const body = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, key, plain.slice());
        const sealed = new Uint8Array(NONCE_LENGTH + body.byteLength);
        sealed.set(iv);
        sealed.set(new Uint8Array(body), NONCE_LENGTH);
        return sealed;
      },
      async open(sealed) {
        const [iv, body] = [sealed.slice(0, NONCE_LENGTH), sealed.slice(NONCE_LENGTH)];
        return new Uint8Array(await crypto.subtle.decrypt({ name: ALGORITHM, iv }, key, body));
      },
    };
  },
};

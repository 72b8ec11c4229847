import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';
import type { DeviceCrypto } from './device.types';
import { secrets } from './secrets';

async function keyNamed(name: string): Promise<AESEncryptionKey> {
  const stored = await secrets.get(name);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await secrets.set(name, await key.encoded('hex'));
  return key;
}

export const deviceCrypto: DeviceCrypto = {
  newId: () => randomUUID(),
  async cipherFor(name) {
    const key = await keyNamed(name);
    return {
      seal: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
      async open(sealed) {
        const data = AESSealedData.fromCombined(sealed);
        // Android hands back its whole buffer, which older versions make longer than the text.
        return (await aesDecryptAsync(data, key)).subarray(
          0,
          sealed.length - data.ivSize - data.tagSize,
        );
      },
    };
  },
};

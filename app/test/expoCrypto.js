// The part of expo-crypto's documented API that the app calls, on Node's AES-GCM.
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

export { randomUUID } from 'node:crypto';

const [IV_LENGTH, TAG_LENGTH] = [12, 16];
const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined: (bytes) => ({
    ivSize: IV_LENGTH,
    tagSize: TAG_LENGTH,
    combined: async () => bytes,
  }),
};

export async function aesEncryptAsync(plain, key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  return AESSealedData.fromCombined(
    Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(sealed, key) {
  const bytes = await sealed.combined();
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  // As older versions of Android do.
  const spare = Buffer.alloc(Platform.OS === 'android' ? TAG_LENGTH : 0);
  return new Uint8Array(
    Buffer.concat([
      decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)),
      decipher.final(),
      spare,
    ]),
  );
}

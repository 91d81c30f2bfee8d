import { Buffer } from 'node:buffer';
import { createDecipheriv, randomFillSync } from 'node:crypto';

// Stands in for expo-crypto, with the shapes of its documented API: text is base64, going in and out.

export const getRandomValues = (array: Uint8Array) => randomFillSync(array);

export const AESEncryptionKey = { import: async (bytes: Uint8Array) => Buffer.from(bytes) };

export const AESSealedData = {
  fromParts(iv: Uint8Array, withTag: string | Uint8Array, tagLength: number) {
    const bytes = typeof withTag === 'string' ? Buffer.from(withTag, 'base64') : Buffer.from(withTag);
    return { iv, ciphertext: bytes.subarray(0, -tagLength), tag: bytes.subarray(-tagLength) };
  },
};

export async function aesDecryptAsync({ iv, ciphertext, tag }, key: Buffer, { output }) {
  const decipher = createDecipheriv('aes-256-gcm', key, iv).setAuthTag(tag);
  // An Android cipher may leave room for the tag in its output, and the module returns all of it.
  const spare = Buffer.alloc(process.env.EXPO_OS === 'android' ? tag.length : 0);
  const plain = Buffer.concat([decipher.update(ciphertext), decipher.final(), spare]);
  return output === 'base64' ? plain.toString('base64') : new Uint8Array(plain);
}

import type { Crypto } from '@overmark/core/protocol/crypto';
import type { Binary } from '@overmark/core/protocol/link';
import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { scriptCrypto } from './script-crypto';

const TAG_BYTES = 16;

function byteLength(binary: Binary): number {
  if (typeof binary !== 'string') return binary.length;
  const padding = Number(binary.endsWith('=')) + Number(binary.endsWith('=='));
  return (binary.length / 4) * 3 - padding;
}

/** Small messages are sealed in JavaScript. Pictures are opened natively, so no loop here touches their bytes. */
export const phoneCrypto: Crypto = {
  ...scriptCrypto,
  cipher(key) {
    let nativeKey: Promise<AESEncryptionKey> | undefined;
    return {
      ...scriptCrypto.cipher(key),
      async openPiece(nonce, sealed) {
        nativeKey ??= AESEncryptionKey.import(key);
        const parts = AESSealedData.fromParts(nonce, sealed, TAG_BYTES);
        const plain = await aesDecryptAsync(parts, await nativeKey, { output: 'base64' });
        // On Android this is a whole buffer of `getOutputSize`, which Java allows to be too large.
        // Spare bytes between two pieces would break the JPEG.
        return plain.slice(0, Math.ceil((byteLength(sealed) - TAG_BYTES) / 3) * 4);
      },
    };
  },
};

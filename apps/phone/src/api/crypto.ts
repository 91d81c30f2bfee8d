import { portableCrypto, type Crypto } from '@overmark/core/protocol/crypto';
import { aesDecryptAsync, AESEncryptionKey, AESSealedData, getRandomValues } from 'expo-crypto';

const TAG_BYTES = 16;

// Not `getRandomBytes`, which falls back to Math.random under a debugger.
const portable = portableCrypto((length) => getRandomValues(new Uint8Array(length)));

/** Small messages are sealed in JavaScript. Pictures are opened natively, so no loop here touches their bytes. */
export const phoneCrypto: Crypto = {
  ...portable,
  cipher(key) {
    let nativeKey: Promise<AESEncryptionKey> | undefined;
    return {
      ...portable.cipher(key),
      async openPiece(nonce, sealed) {
        nativeKey ??= AESEncryptionKey.import(key);
        return aesDecryptAsync(AESSealedData.fromParts(nonce, sealed, TAG_BYTES), await nativeKey, {
          output: 'base64',
        });
      },
    };
  },
};

import type { Crypto } from '@overmark/core/protocol/crypto';
import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { scriptCrypto } from './script-crypto';

const TAG_BYTES = 16;

/** Small messages are sealed in JavaScript. Pictures are opened natively, so no loop here touches their bytes. */
export const phoneCrypto: Crypto = {
  ...scriptCrypto,
  cipher(key) {
    let nativeKey: Promise<AESEncryptionKey> | undefined;
    return {
      ...scriptCrypto.cipher(key),
      async openPiece(nonce, sealed) {
        nativeKey ??= AESEncryptionKey.import(key);
        return aesDecryptAsync(AESSealedData.fromParts(nonce, sealed, TAG_BYTES), await nativeKey, {
          output: 'base64',
        });
      },
    };
  },
};

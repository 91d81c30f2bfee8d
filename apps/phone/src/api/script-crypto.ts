import { portableCrypto, type Crypto } from '@overmark/core/protocol/crypto';

const BASE_POINT = Uint8Array.from({ length: 32 }, (_, index) => (index === 0 ? 9 : 0));

const portable = portableCrypto((length) => crypto.getRandomValues(new Uint8Array(length)));

/** The core's primitives in JavaScript, tuned for an app that makes only a few keys. */
export const scriptCrypto: Crypto = {
  ...portable,
  // A public key is the secret shared with the base point. The library's own way first builds a table,
  // which holds Hermes up for 300 ms, where this takes 20.
  generateKeyPair() {
    const secretKey = portable.randomBytes(32);
    return { secretKey, publicKey: portable.sharedSecret({ secretKey, publicKey: BASE_POINT }, BASE_POINT) };
  },
};

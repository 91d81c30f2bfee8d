import {
  createCipheriv,
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  createSecretKey,
  diffieHellman,
  randomBytes,
} from 'node:crypto';
import { toBytes, type Cipher, type Crypto, type KeyPair } from '@overmark/core/protocol/crypto';

const TAG_BYTES = 16;
/** What precedes the 32 bytes of an X25519 secret key in PKCS #8 (RFC 8410). */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');
const X25519 = { kty: 'OKP', crv: 'X25519' } as const;

const toText = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64url');

export function keyPairOf(secretKey: Uint8Array): KeyPair {
  const key = createPrivateKey({
    key: Buffer.concat([PKCS8_PREFIX, secretKey]),
    format: 'der',
    type: 'pkcs8',
  });
  return { secretKey, publicKey: Buffer.from(key.export({ format: 'jwk' }).x!, 'base64url') };
}

function cipher(keyBytes: Uint8Array): Cipher {
  const key = createSecretKey(keyBytes);
  const open = (nonce: Uint8Array, sealed: Uint8Array): Uint8Array => {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
    const plain = decipher.setAuthTag(sealed.subarray(-TAG_BYTES)).update(sealed.subarray(0, -TAG_BYTES));
    decipher.final();
    return plain;
  };
  return {
    seal(nonce, plain) {
      const sealer = createCipheriv('aes-256-gcm', key, nonce);
      return Buffer.concat([sealer.update(plain), sealer.final(), sealer.getAuthTag()]);
    },
    open,
    openPiece: async (nonce, sealed) => open(nonce, toBytes(sealed)),
  };
}

/** The core's primitives on OpenSSL, which itself refuses a low-order public key. */
export const nodeCrypto: Crypto = {
  randomBytes,
  generateKeyPair: () => keyPairOf(randomBytes(32)),
  sharedSecret: ({ secretKey, publicKey }, remotePublicKey) =>
    diffieHellman({
      privateKey: createPrivateKey({
        format: 'jwk',
        key: { ...X25519, d: toText(secretKey), x: toText(publicKey) },
      }),
      publicKey: createPublicKey({ format: 'jwk', key: { ...X25519, x: toText(remotePublicKey) } }),
    }),
  cipher,
};

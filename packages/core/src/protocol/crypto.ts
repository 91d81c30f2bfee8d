import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { base64, base64urlnopad } from '@scure/base';
import type { Binary } from './link';

export interface KeyPair {
  readonly publicKey: Uint8Array;
  readonly secretKey: Uint8Array;
}

/** AES-256-GCM under one key. A sealed packet is the ciphertext followed by its 16-byte tag. */
export interface Cipher {
  seal(nonce: Uint8Array, plain: Uint8Array): Uint8Array;
  /** Throws if the packet was altered. */
  open(nonce: Uint8Array, sealed: Uint8Array): Uint8Array;
  /** Opens a piece of a picture. Apart from `open` so that a phone can do it natively, base64 in and out. */
  openPiece(nonce: Uint8Array, sealed: Binary): Promise<Binary>;
}

/** The primitives that each platform has its own fastest version of. */
export interface Crypto {
  randomBytes(length: number): Uint8Array;
  generateKeyPair(): KeyPair;
  /** X25519. Must throw for a low-order public key, such as all zeros. */
  sharedSecret(local: KeyPair, remotePublicKey: Uint8Array): Uint8Array;
  cipher(key: Uint8Array): Cipher;
}

export function portableCrypto(randomBytes: Crypto['randomBytes']): Crypto {
  return {
    randomBytes,
    generateKeyPair: () => x25519.keygen(randomBytes(32)),
    sharedSecret: (local, remotePublicKey) => x25519.getSharedSecret(local.secretKey, remotePublicKey),
    cipher: (key) => ({
      seal: (nonce, plain) => gcm(key, nonce).encrypt(plain),
      open: (nonce, sealed) => gcm(key, nonce).decrypt(sealed),
      openPiece: async (nonce, sealed) => gcm(key, nonce).decrypt(toBytes(sealed)),
    }),
  };
}

export const toBytes = (binary: Binary): Uint8Array =>
  typeof binary === 'string' ? base64.decode(binary) : binary;

export function randomText(crypto: Pick<Crypto, 'randomBytes'>, bytes: number): string {
  return base64urlnopad.encode(crypto.randomBytes(bytes));
}

import type { Crypto } from '../../src/protocol/crypto';
import { seededBytes } from './seeded-random';

/** Keeps no secrets and costs no time: for tests that make thousands of links, or write packets by hand. */
export function plainCrypto(seed: number): Crypto {
  const randomBytes = seededBytes(seed);
  return {
    randomBytes,
    generateKeyPair: () => {
      const secretKey = randomBytes(32);
      return { secretKey, publicKey: secretKey.slice() };
    },
    sharedSecret: (local, remote) => local.secretKey.map((byte, index) => byte ^ remote[index]!),
    cipher: () => ({
      seal: (_, plain) => plain,
      open: (_, sealed) => sealed,
      openPiece: async (_, sealed) => sealed,
    }),
  };
}

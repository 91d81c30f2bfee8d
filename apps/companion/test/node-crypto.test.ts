import { portableCrypto } from '@overmark/core/protocol/crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeCrypto } from '../src/node-crypto';

const portable = portableCrypto(nodeCrypto.randomBytes);
const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });

test("it agrees on a secret with the phone's code, and refuses a key of zeros", () => {
  const [ours, theirs] = [nodeCrypto.generateKeyPair(), portable.generateKeyPair()];
  expect([...nodeCrypto.sharedSecret(ours, theirs.publicKey)]).toEqual([
    ...portable.sharedSecret(theirs, ours.publicKey),
  ]);
  expect(() => nodeCrypto.sharedSecret(ours, new Uint8Array(32))).toThrow();
});

test("it seals as the phone's code does, and opens nothing that was cut short", () => {
  fc.assert(
    fc.property(bytes(32), bytes(12), fc.uint8Array(), fc.nat(), (key, nonce, plain, cut) => {
      const cipher = nodeCrypto.cipher(key);
      const sealed = portable.cipher(key).seal(nonce, plain);
      expect([...cipher.seal(nonce, plain)]).toEqual([...sealed]);
      expect([...cipher.open(nonce, sealed)]).toEqual([...plain]);
      expect(() => cipher.open(nonce, sealed.subarray(0, cut % sealed.length))).toThrow();
    }),
    { seed: 1 },
  );
});

import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import * as z from 'zod/mini';

/** 32 bytes as base64url: a public key, a token, a nonce or a hash. */
export const bytes32Schema = z.string().check(z.regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/));

export const keyToText = (publicKey: Uint8Array): string => base64urlnopad.encode(publicKey);

const hashOf = (text: string): Uint8Array => sha256(utf8ToBytes(text));

/** An id follows from its key, so no link or discovery record can give a known computer another key. */
export function computerIdOf(key: string): string {
  return base64urlnopad.encode(hashOf(key).subarray(0, 12));
}

export const commitmentTo = (nonce: string): string => base64urlnopad.encode(hashOf(nonce));

/** The six digits of a first connection. Neither side can steer them: the phone committed to its nonce. */
export function pairingCode(handshakeHash: Uint8Array, phoneNonce: string, computerNonce: string): string {
  const digest = sha256(concatBytes(handshakeHash, utf8ToBytes(phoneNonce + computerNonce)));
  const number = new DataView(digest.buffer, digest.byteOffset).getUint32(0);
  return String(number % 1_000_000).padStart(6, '0');
}

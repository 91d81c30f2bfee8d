import { portableCrypto } from '@overmark/core/protocol/crypto';

/** A page on plain http has no `crypto.subtle`, and a browser runs the JavaScript cipher fast enough. */
export const phoneCrypto = portableCrypto((length) => crypto.getRandomValues(new Uint8Array(length)));

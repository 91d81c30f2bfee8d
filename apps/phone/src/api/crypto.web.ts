// A page on plain http has no `crypto.subtle`, and a browser runs the JavaScript cipher fast enough.
export { scriptCrypto as phoneCrypto } from './script-crypto';

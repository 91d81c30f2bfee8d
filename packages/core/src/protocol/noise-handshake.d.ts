declare module 'noise-handshake' {
  interface KeyPair {
    publicKey: Uint8Array;
    secretKey: Uint8Array;
  }

  interface Curve {
    ALG: string;
    PKLEN: number;
    generateKeyPair(): KeyPair;
    dh(publicKey: Uint8Array, local: KeyPair): Uint8Array;
  }

  export default class Noise {
    constructor(pattern: 'XX', initiator: boolean, staticKeys: KeyPair, options: { curve: Curve });
    initialise(prologue: Uint8Array): void;
    send(): Uint8Array;
    recv(message: Uint8Array): Uint8Array;
    readonly complete: boolean;
    readonly rs: Uint8Array;
    readonly rx: Uint8Array;
    readonly tx: Uint8Array;
    readonly hash: Uint8Array;
  }
}

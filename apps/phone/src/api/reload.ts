import type { KnownComputer } from './reach';

/** Only a browser reloads. */
export function keepAcrossReload(_computer: KnownComputer): void {}

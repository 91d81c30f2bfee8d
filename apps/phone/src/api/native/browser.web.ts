import type { Browser } from '../links/discovery';

/** A web page cannot search the network. */
export const browser: Browser | null = null;

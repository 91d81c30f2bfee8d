import type { LoopbackServer } from '../links/cable';

/** A web page cannot listen on a port. */
export const loopbackServer: LoopbackServer | null = null;

import { formatPairingLink, parsePairingLink } from '@overmark/core/protocol/pairing-link';

import { receiveLink } from '@/stores/incoming-link';

import type { KnownComputer } from './reach';

/** In the tab's own storage, so that a new tab starts at Home. It holds no secret. */
const LAST_LINK = 'overmark.last-link';
const SESSION_PATHS = ['/connecting', '/canvas'];

export function keepAcrossReload({ id, key, name, hosts, port }: KnownComputer): void {
  try {
    if (port !== null)
      sessionStorage.setItem(LAST_LINK, formatPairingLink({ id, key, name, port, hosts: [...hosts] }));
  } catch {
    // A browser that blocks storage shows its own banner on Home, and a reload leads there.
  }
}

function linkBeforeReload(): string {
  try {
    return (SESSION_PATHS.includes(location.pathname) && sessionStorage.getItem(LAST_LINK)) || '';
  } catch {
    return '';
  }
}

// This runs before the router reads the address, so that it starts at Home, with the key out of the way.
if (receiveLink(location.href) || receiveLink(linkBeforeReload())) history.replaceState(null, '', '/');

// Opening the app's address in a tab that is already at Home changes only the fragment.
addEventListener('hashchange', ({ newURL }) => {
  if (parsePairingLink(newURL)) {
    history.replaceState(null, '', newURL);
    location.reload();
  }
});

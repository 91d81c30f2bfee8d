import { parsePairingLink, type PairingLink } from '@overmark/core/protocol/pairing-link';
import { create } from 'zustand';

/** A pairing link that opened the app, held until the screens are ready for it. */
export const useIncomingLink = create<{ link: PairingLink | null }>(() => ({ link: null }));

/** False if the text is no pairing link. */
export function receiveLink(text: string): boolean {
  const link = parsePairingLink(text);
  if (link) useIncomingLink.setState({ link });
  return link !== null;
}

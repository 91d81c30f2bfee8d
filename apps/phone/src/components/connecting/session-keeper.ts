import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { onNetworkChange } from '@/api/network';
import { useIncomingLink } from '@/stores/incoming-link';
import { closeSession, connectToKnown, leave, useSession } from '@/stores/session';

/** Ties the session to the app around it: navigation, links from outside, the foreground and the network. */
export function SessionKeeper(): null {
  const atHome = usePathname() === '/';
  const link = useIncomingLink((incoming) => incoming.link);
  const session = useSession((current) => current.session);

  // Also covers the back button, the back swipe and a browser's history.
  useEffect(() => {
    if (atHome) closeSession();
  }, [atHome]);

  useEffect(() => {
    if (!link) return;
    const current = useSession.getState().session?.state.getState();
    const alreadyThere = current?.phase === 'connected' && current.computer?.id === link.id;
    if (!atHome && !alreadyThere) return leave();
    useIncomingLink.setState({ link: null });
    if (!alreadyThere) connectToKnown(link);
  }, [link, atHome]);

  useEffect(() => {
    if (!session) return;
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') session.resume();
      if (state === 'background') session.suspend();
    });
    const stopWatching = onNetworkChange(() => session.retryNow());
    return () => {
      foreground.remove();
      stopWatching();
    };
  }, [session]);

  return null;
}

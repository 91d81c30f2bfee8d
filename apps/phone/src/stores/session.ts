import type { Target } from '@overmark/core/session/phone/attempt';
import { PhoneSession } from '@overmark/core/session/phone/phone-session';
import { systemClock } from '@overmark/core/time/system-clock';
import { router } from 'expo-router';
import { create } from 'zustand';

import { phoneCrypto } from '@/api/crypto';
import { reach, type KnownComputer } from '@/api/reach';
import { keepAcrossReload } from '@/api/reload';

import { findComputer, pairingsFor, updateComputer } from './computers';
import { usePreferences } from './preferences';

export interface CurrentSession {
  /** Opened by `connect`, and closed when Home shows again. Read its state with `useStore(session.state)`. */
  readonly session: PhoneSession | null;
  /** What the computer was called where the user picked it, until it says so itself. */
  readonly pickedName: string | null;
}

export const useSession = create<CurrentSession>(() => ({ session: null, pickedName: null }));

function open(target: Target, pickedName: string | null, known?: KnownComputer): void {
  closeSession();
  const session = new PhoneSession({
    clock: systemClock,
    crypto: phoneCrypto,
    target,
    deviceName: usePreferences.getState().deviceName,
    pairings: pairingsFor(known),
    lastDisplayOf: (computerId) => findComputer(computerId)?.lastDisplayId ?? null,
  });
  session.state.subscribe(({ computer, phase, activeDisplayId }, before) => {
    if (!computer) return;
    if (activeDisplayId !== before.activeDisplayId)
      updateComputer(computer.id, { lastDisplayId: activeDisplayId });
    if (before.phase === 'connected' && phase !== 'connected')
      updateComputer(computer.id, { lastSeen: new Date().toISOString() });
  });
  useSession.setState({ session, pickedName });
  session.connect();
  // Connecting takes the place of the screen that found the computer, so that Back leads Home.
  if (router.canDismiss()) router.replace('/connecting');
  else router.push('/connecting');
}

/** For a user's tap: starts a session and shows Connecting. */
export function connect(target: Target, name: string | null = null): void {
  open(target, name);
}

/** The same for a pairing link or a remembered computer. */
export function connectToKnown(computer: KnownComputer): void {
  open(reach(computer), computer.name, computer);
  keepAcrossReload(computer);
}

export function closeSession(): void {
  const { session } = useSession.getState();
  if (!session) return;
  useSession.setState({ session: null, pickedName: null });
  session.close();
}

/** Lets go of the computer at once, and goes Home. */
export function leave(): void {
  closeSession();
  router.dismissTo('/');
}

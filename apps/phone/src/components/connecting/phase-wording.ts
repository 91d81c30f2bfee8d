import type { Phase } from '@overmark/core/session/phone/connection';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/palette';

export interface PhaseWording {
  icon: IconName | 'busy';
  tone: Tone;
  title: string;
  help: string;
  /** Labels the button that connects again, in a phase that waits for the user. */
  retry?: string;
}

const connecting = (name: string): PhaseWording => ({
  icon: 'busy',
  tone: 'neutral',
  title: 'Connecting…',
  help: `Looking for ${name}.`,
});

/** What Connecting says in each phase. `name` is the computer's. */
export const PHASE_WORDING: Record<Phase, (name: string) => PhaseWording> = {
  connecting,
  lost: connecting,
  closed: connecting,
  awaitingApproval: (name) => ({
    icon: 'laptop-outline',
    tone: 'accent',
    title: 'Waiting for approval on your computer',
    help: `Allow this device on ${name} if it shows the same digits.`,
  }),
  connected: (name) => ({
    icon: 'checkmark',
    tone: 'success',
    title: 'Connected',
    help: `You can draw on ${name}.`,
  }),
  declined: (name) => ({
    icon: 'hand-left',
    tone: 'danger',
    title: 'Declined',
    help: `The request was turned down on ${name}.`,
    retry: 'Ask again',
  }),
  timedOut: (name) => ({
    icon: 'hourglass-outline',
    tone: 'warning',
    title: 'Timed out (60 s)',
    help: `Ask again, then allow this device on ${name}, in Overmark’s terminal or on its control page.`,
    retry: 'Ask again',
  }),
  tokenRefused: (name) => ({
    icon: 'key',
    tone: 'warning',
    title: 'Pair again',
    help: `This device is no longer allowed on ${name}. It was removed there, or was allowed only once.`,
    retry: 'Pair again',
  }),
  tooManyRequests: (name) => ({
    icon: 'people',
    tone: 'warning',
    title: 'Too many requests',
    help: `Too many devices have asked ${name} just now. Wait a minute, then try again.`,
    retry: 'Try again',
  }),
  unreachable: (name) => ({
    icon: 'unlink',
    tone: 'warning',
    title: 'Can’t reach the computer',
    help: `Check that Overmark is running on ${name}. On Wi-Fi, both must be on the same network.`,
    retry: 'Try again',
  }),
  wrongKey: (name) => ({
    icon: 'shield',
    tone: 'danger',
    title: 'A different computer answered',
    help: `It can’t prove that it is ${name}, so it was told nothing. If Overmark was set up afresh there, scan its new code.`,
    retry: 'Try again',
  }),
  incompatible: (name) => ({
    icon: 'sync',
    tone: 'warning',
    title: 'Versions don’t match',
    help: `Update Overmark on this device and on ${name}.`,
    retry: 'Try again',
  }),
  replaced: (name) => ({
    icon: 'swap-horizontal',
    tone: 'neutral',
    title: 'Another device took over',
    help: `One device at a time draws on ${name}.`,
    retry: 'Take over',
  }),
};

import { canCapture, type Display, type Permissions, type SlideState } from '../../protocol/computer-state';
import type { ConnectionState } from './connection';

export interface SessionState extends ConnectionState {
  readonly displays: readonly Display[];
  readonly activeDisplayId: string | null;
  readonly permissions: Permissions | null;
  readonly slides: SlideState;
  /** The last round trip; null while there is no link. */
  readonly latencyMs: number | null;
  /** The companion restarted after a long time apart. Nothing is sent until `answerRestore`. */
  readonly restoreOffered: boolean;
}

export const FIRST_STATE: SessionState = {
  phase: 'connecting',
  code: null,
  mustConfirm: false,
  computer: null,
  displays: [],
  activeDisplayId: null,
  permissions: null,
  slides: { available: false },
  latencyMs: null,
  restoreOffered: false,
};

export function activeDisplay({ displays, activeDisplayId }: SessionState): Display | undefined {
  return displays.find((display) => display.id === activeDisplayId);
}

/** Why there is no live view, as the note that the Canvas shows; null when there is one. */
export function liveViewObstacle({ computer, permissions }: SessionState): string | null {
  if (computer?.transport === 'bluetooth') return 'Live view needs USB or Wi-Fi';
  if (!permissions || canCapture(permissions)) return null;
  return permissions.captureUnavailable ?? 'Allow screen recording on your computer';
}

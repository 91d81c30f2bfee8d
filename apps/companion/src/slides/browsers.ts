import type { SlideState } from '@overmark/core/protocol/computer-state';
import type { FrontWindow } from '../desktop/desktop';

/** Where the focused tab's slideshow stands, as far as the extension can tell. */
export type Deck = Omit<SlideState, 'available'>;

// Whole names only, as X11, Windows and macOS give them: a near miss must never be sent a key.
const CHANNEL = '([ -](stable|beta|dev|unstable|canary|nightly|snapshot|esr|developer edition))?(\\.exe)?';
const named = (names: string): RegExp => new RegExp(`^(${names})${CHANNEL}$`, 'i');
const CHROME_FAMILY = named(
  '(google[ -])?chrome|(org\\.chromium\\.)?chromium(-browser)?|msedge|microsoft[ -]edge|brave([ -]browser)?|vivaldi|opera|arc',
);
const OTHER_BROWSERS = named('firefox|safari');

/** A slideshow is the deck in the browser that has the keyboard, or else any full-screen browser that has it. */
export function slideshowIn(front: FrontWindow | null, deck: Deck | null): SlideState {
  if (!front) return { available: false };
  const chrome = CHROME_FAMILY.test(front.app);
  if (chrome && deck) return { available: true, ...deck };
  return { available: front.fullScreen && (chrome || OTHER_BROWSERS.test(front.app)) };
}

/** A fading mark is fully opaque until this long before its deadline. */
export const EXIT_MS = 400;
/** With handwriting kept together, a stroke begun this soon after the last pen-up joins its group. */
export const JOIN_WINDOW_MS = 1200;

/** The one curve that both screens draw. It starts and ends at rest, so neither end shows a jump. */
export function fadeOpacity(leftMs: number): number {
  'worklet';
  const left = Math.min(1, Math.max(0, leftMs / EXIT_MS));
  return left * left * (3 - 2 * left);
}

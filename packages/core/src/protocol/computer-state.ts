import * as z from 'zod/mini';

const side = z.int().check(z.gte(1), z.lte(32_768));

export const displayIdSchema = z.string().check(z.minLength(1), z.maxLength(128));

export const displaySchema = z.object({
  id: displayIdSchema,
  name: z.string().check(z.maxLength(200)),
  widthPx: side,
  heightPx: side,
  builtIn: z.boolean(),
  primary: z.boolean(),
});
export type Display = z.infer<typeof displaySchema>;

/** What the computer allows, and what its desktop is able to do. */
export const permissionsSchema = z.object({
  screenRecording: z.boolean(),
  accessibility: z.boolean(),
  /** Why this desktop cannot be captured at all, as a sentence for both screens; else null. */
  captureUnavailable: z.nullable(z.string().check(z.maxLength(500))),
  /** Live view shows our own marks too, as on Windows and on X11 with no compositor. */
  captureIncludesOverlay: z.boolean(),
  /** False on X11 with no compositor, where a pixel is either ink or untouched. */
  translucent: z.boolean(),
});
export type Permissions = z.infer<typeof permissionsSchema>;

export const canCapture = (permissions: Permissions): boolean =>
  permissions.screenRecording && permissions.captureUnavailable === null;

const slideNumber = z.optional(z.int().check(z.gte(1)));

export const slideStateSchema = z.object({
  available: z.boolean(),
  /** Counted from 1. */
  index: slideNumber,
  total: slideNumber,
});
export type SlideState = z.infer<typeof slideStateSchema>;

export type SlideDirection = 'next' | 'prev';

/** The display used last; else an external one if the primary is built in; else the primary. */
export function startingDisplay(
  displays: readonly Display[],
  lastUsedId?: string | null,
): Display | undefined {
  const lastUsed = displays.find((display) => display.id === lastUsedId);
  const primary = displays.find((display) => display.primary) ?? displays[0];
  const external = primary?.builtIn ? displays.find((display) => !display.builtIn) : undefined;
  return lastUsed ?? external ?? primary;
}

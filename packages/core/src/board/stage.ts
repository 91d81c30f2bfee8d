import * as z from 'zod/mini';
import { LIMITS } from '../protocol/limits';
import { normalSchema, numberIn } from './items';

const extentSchema = numberIn({ min: 0, max: 64 });

/** In the screen's own normalised coordinates: the audience zoom does not move it. */
export const spotlightSchema = z.object({
  mode: z.enum(['dim', 'blur']),
  shape: z.enum(['circle', 'square', 'rect']),
  cx: normalSchema,
  cy: normalSchema,
  w: extentSchema,
  h: extentSchema,
});
export type Spotlight = z.infer<typeof spotlightSchema>;

/** Magnifies the content around (cx, cy), marks and images included. */
export const zoomSchema = z.object({
  cx: normalSchema,
  cy: normalSchema,
  factor: numberIn(LIMITS.audienceZoom),
});
export type AudienceZoom = z.infer<typeof zoomSchema>;

/** The effects on the active display. They are not part of the history, and are never queued. */
export interface Stage {
  readonly spotlight: Spotlight | null;
  readonly zoom: AudienceZoom | null;
}

export const EMPTY_STAGE: Stage = { spotlight: null, zoom: null };

/** How long effects outlive a lost link, so that nothing is stuck in front of an audience. */
export const STAGE_GRACE_MS = 10_000;

/** Blur and zoom are made from the screen's own pixels. */
export function needsCapture({ spotlight, zoom }: Stage): boolean {
  return spotlight?.mode === 'blur' || (zoom !== null && zoom.factor > 1);
}

import { LIMITS } from '@overmark/core/protocol/limits';

export const JPEG_QUALITY = 0.8;

export interface PhotoSize {
  readonly width: number;
  readonly height: number;
}

/** The size at which a picture is sent: never larger than it is. */
export function sendingSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, LIMITS.imageEdgePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

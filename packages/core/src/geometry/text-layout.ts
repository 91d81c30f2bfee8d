import type { InkPoint } from '../board/ink-points';
import type { TextMark, TextStyle } from '../board/items';
import { boundsOf } from './rects';
import { clamp, pixelPoint, pixelsPerUnit, toPixels, type DisplaySize, type PixelRect } from './spaces';

export interface TextLayout {
  readonly fontSizePx: number;
  readonly box: PixelRect;
  readonly cornerRadius: number;
  /** The box's colour, or null when the text has no background. */
  readonly background: string | null;
  /** `x` is each line's left edge and `y` its baseline. */
  readonly lines: readonly { text: string; x: number; y: number; width: number }[];
  /** Holds the box and any glyph that overhangs it. */
  readonly bounds: PixelRect;
}

const LINE_HEIGHT_EM = 1.3;
/** Centres Inter's ascent and descent in the line. */
const BASELINE_EM = 1.01;
const PADDING_EM = { x: 0.35, y: 0.15 };

/** Where the phone breaks lines, so that no text runs off the display. */
export function maxLineWidthEm(style: TextStyle, display: DisplaySize): number {
  return (0.9 * display.widthPx) / (style.size * pixelsPerUnit(display)) - 2 * PADDING_EM.x;
}

function contrastingColor(color: string): string {
  const channel = (at: number): number => parseInt(color.slice(at, at + 2), 16);
  return 0.299 * channel(1) + 0.587 * channel(3) + 0.114 * channel(5) > 150 ? '#1C1C1E' : '#FFFFFF';
}

/** The first line starts at the tapped point; the box moves only as far as it must to stay on the display. */
export function textLayout(mark: TextMark, display: DisplaySize): TextLayout {
  const em = mark.textStyle.size * pixelsPerUnit(display);
  const tapped = toPixels(mark.points[0] as InkPoint, display);
  const width = (Math.max(...mark.lines.map((line) => line.widthEm)) + 2 * PADDING_EM.x) * em;
  const height = (mark.lines.length * LINE_HEIGHT_EM + 2 * PADDING_EM.y) * em;
  const x = clamp(tapped.x - PADDING_EM.x * em, 0, Math.max(0, display.widthPx - width));
  const y = clamp(
    tapped.y - (PADDING_EM.y + LINE_HEIGHT_EM / 2) * em,
    0,
    Math.max(0, display.heightPx - height),
  );
  return {
    fontSizePx: em,
    box: { x, y, width, height },
    cornerRadius: 0.25 * em,
    background: mark.textStyle.background ? contrastingColor(mark.color) : null,
    lines: mark.lines.map(({ text, widthEm }, index) => ({
      text,
      x: x + PADDING_EM.x * em,
      y: y + (PADDING_EM.y + index * LINE_HEIGHT_EM + BASELINE_EM) * em,
      width: widthEm * em,
    })),
    bounds: boundsOf([pixelPoint(x, y), pixelPoint(x + width, y + height)], em / 2),
  };
}

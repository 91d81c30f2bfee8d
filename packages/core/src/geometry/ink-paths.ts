import type { InkPoint } from '../board/ink-points';
import type { Stroke } from '../board/items';
import { curveTo, dot, moveTo } from './path-data';
import { boundsOf } from './rects';
import { shapeOutline } from './shape-outlines';
import { smoothSegment, type Cubic } from './smoothing';
import { clamp, pixelsPerUnit, toPixels, type DisplaySize, type PixelPoint, type PixelRect } from './spaces';

/** SVG path data in display pixels, to be stroked with round caps and joins and not filled. */
export interface InkPath {
  readonly d: string;
  readonly width: number;
}

/**
 * A stroke is drawn as a row of chunks, so that a new point costs the same however long the stroke is.
 * They are the same while it is drawn and afterwards, so nothing shifts at pen-up. Chunks overlap:
 * a fading mark's opacity must be applied to all of them as one layer.
 */
export interface InkChunk {
  readonly paths: readonly InkPath[];
  readonly bounds: PixelRect;
}

const SEGMENTS_PER_CHUNK = 16;
const WIDTH_STEPS = 32;
/** Room for anti-aliasing. */
const EDGE_PX = 2;

const pointAt = ({ points }: Stroke, index: number): InkPoint =>
  points[clamp(index, 0, points.length - 1)] as InkPoint;

/** Pressure scales the width by 0.5 to 1.5, in steps so that neighbouring segments can share a path. */
function widthAt(stroke: Stroke, pressure: number, display: DisplaySize): number {
  const scale = stroke.tool === 'pen' ? 0.5 + Math.round(pressure * WIDTH_STEPS) / WIDTH_STEPS : 1;
  return stroke.width * scale * pixelsPerUnit(display);
}

function segmentAt(stroke: Stroke, index: number, display: DisplaySize): Cubic {
  const at = (offset: number): PixelPoint => toPixels(pointAt(stroke, index + offset), display);
  return smoothSegment(at(-1), at(0), at(1), at(2));
}

/** The pen's segments from `first` up to but not including `end`. */
function penSegments(stroke: Stroke, first: number, end: number, display: DisplaySize): InkChunk {
  const byWidth = new Map<number, string>();
  const hull: PixelPoint[] = [];
  let lastWidth = 0;
  for (let index = first; index < end; index++) {
    const curve = segmentAt(stroke, index, display);
    const [from, control1, control2, to] = curve;
    const width = widthAt(stroke, (pointAt(stroke, index).p + pointAt(stroke, index + 1).p) / 2, display);
    const still = from.x === to.x && from.y === to.y;
    const d = still ? dot(from) : (width === lastWidth ? '' : moveTo(from)) + curveTo(control1, control2, to);
    byWidth.set(width, (byWidth.get(width) ?? '') + d);
    lastWidth = width;
    hull.push(...curve);
  }
  const paths = [...byWidth].map(([width, d]) => ({ d, width }));
  return { paths, bounds: boundsOf(hull, Math.max(...byWidth.keys()) / 2 + EDGE_PX) };
}

const segmentCount = (stroke: Stroke): number => Math.max(1, stroke.points.length - 1);

export function chunkCount(stroke: Stroke): number {
  return stroke.tool === 'pen' ? Math.ceil(segmentCount(stroke) / SEGMENTS_PER_CHUNK) : 1;
}

/** How many of an open stroke's chunks no further point can change. */
export function finalChunkCount(stroke: Stroke): number {
  return stroke.tool === 'pen' ? Math.floor((segmentCount(stroke) - 1) / SEGMENTS_PER_CHUNK) : 0;
}

export function inkChunk(stroke: Stroke, index: number, display: DisplaySize): InkChunk {
  if (stroke.tool === 'pen') {
    const first = index * SEGMENTS_PER_CHUNK;
    return penSegments(stroke, first, Math.min(first + SEGMENTS_PER_CHUNK, segmentCount(stroke)), display);
  }
  const from = toPixels(pointAt(stroke, 0), display);
  const to = toPixels(pointAt(stroke, 1), display);
  const width = widthAt(stroke, 0, display);
  const { d, hull } =
    from.x === to.x && from.y === to.y
      ? { d: dot(from), hull: [from] }
      : shapeOutline(stroke.tool, from, to, width, pixelsPerUnit(display));
  return { paths: [{ d, width }], bounds: boundsOf(hull, width / 2 + EDGE_PX) };
}

export function inkChunks(stroke: Stroke, display: DisplaySize): InkChunk[] {
  return Array.from({ length: chunkCount(stroke) }, (_, index) => inkChunk(stroke, index, display));
}

/** Holds everything that changed when a pen stroke grew from `previousLength` points. */
export function growthBounds(stroke: Stroke, previousLength: number, display: DisplaySize): PixelRect {
  // The segment that was newest is revised; as it was, it lay inside the same control points' hull.
  const hull: PixelPoint[] = [];
  for (let index = Math.max(0, previousLength - 2); index < segmentCount(stroke); index++) {
    hull.push(...segmentAt(stroke, index, display));
  }
  return boundsOf(hull, widthAt(stroke, 1, display) / 2 + EDGE_PX);
}

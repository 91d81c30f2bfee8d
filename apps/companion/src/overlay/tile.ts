import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { byDepth, type Mark } from '@overmark/core/board/items';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import { blendRuns, packRuns, type PixelRuns } from './pixel-runs';
import { OPAQUE, wordsOf, type Surface } from './surface';

/** The unit of painting, which never changes: a chunk of a stroke, or a text. */
export interface Piece {
  readonly item: Mark;
  /** What it covers, as one rectangle in each tile. */
  readonly parts: readonly PixelRect[];
  /** Neighbours in depth are flattened together if they have the same group. */
  readonly group: object | null;
  draw(context: SKRSContext2D, tile: PixelRect): void;
}

/** The first `count` pieces of a group, flattened. */
interface Layer {
  readonly first: Piece;
  count: number;
  runs: PixelRuns;
}

const contexts = new Map<number, { context: SKRSContext2D; pixels: Int32Array }>();

// Skia's binding copies a whole canvas for each read, and frees a canvas only when it is collected.
// So it draws into one small canvas for ever, and the pixels are kept and blended here.
function workspace(tilePx: number): { context: SKRSContext2D; pixels: Int32Array } {
  let found = contexts.get(tilePx);
  if (!found) {
    found = { context: createCanvas(tilePx, tilePx).getContext('2d'), pixels: new Int32Array(tilePx ** 2) };
    found.context.lineCap = found.context.lineJoin = 'round';
    contexts.set(tilePx, found);
  }
  return found;
}

/**
 * The pieces that touch one square of the picture, flattened into as few layers as they allow. A new piece
 * costs only itself, and a fading mark, being a layer of its own, comes and goes without disturbing the rest.
 */
export class Tile {
  private readonly pieces: Piece[] = [];
  private layers: Layer[] = [];
  private stale = false;

  constructor(
    private readonly left: number,
    private readonly top: number,
    private readonly tilePx: number,
  ) {}

  get isEmpty(): boolean {
    return this.pieces.length === 0;
  }

  add(piece: Piece): void {
    const below = this.pieces.findLastIndex(
      ({ item }) => item === piece.item || byDepth(item, piece.item) < 0,
    );
    this.dropLayerAround(below + 1);
    this.pieces.splice(below + 1, 0, piece);
    this.stale = true;
  }

  remove(piece: Piece): void {
    const at = this.pieces.lastIndexOf(piece);
    this.dropLayerAround(at);
    this.layers = this.layers.filter(({ first }) => first !== piece);
    this.pieces.splice(at, 1);
    this.stale = true;
  }

  /** Brings the layers up to date. False if `untilMs` passed first; the next call carries on. */
  flatten(untilMs = Infinity): boolean {
    if (!this.stale) return true;
    const known = new Map(this.layers.map((layer) => [layer.first, layer]));
    const layers: Layer[] = [];
    for (let at = 0; at < this.pieces.length;) {
      const first = this.pieces[at]!;
      if (!known.has(first) && performance.now() > untilMs) return this.pause(layers, known);
      const layer = known.get(first) ?? { first, count: 1, runs: this.rasterise(first) };
      known.delete(first);
      layers.push(layer);
      for (at += layer.count; this.pieces[at]?.group === first.group; at++) {
        if (performance.now() > untilMs) return this.pause(layers, known);
        known.delete(this.pieces[at]!);
        this.grow(layer, this.pieces[at]!);
      }
    }
    this.layers = layers;
    this.stale = false;
    return true;
  }

  paint(target: Surface, opacityOf: (item: Mark) => number): void {
    this.flatten();
    for (const { first, runs } of this.layers) {
      const share = first.group ? Math.round(opacityOf(first.item) * OPAQUE) : OPAQUE;
      blendRuns(runs, this.left, this.top, target, share);
    }
  }

  private pause(done: readonly Layer[], rest: ReadonlyMap<Piece, Layer>): false {
    this.layers = [...done, ...rest.values()];
    return false;
  }

  /** Forgets the layer that holds both the piece at this place and the one below it. */
  private dropLayerAround(at: number): void {
    if (at === this.pieces.length) return;
    this.layers = this.layers.filter(({ first, count }) => {
      const start = this.pieces.indexOf(first);
      return at <= start || at >= start + count;
    });
  }

  private grow(layer: Layer, piece: Piece): void {
    const { left, top, tilePx } = this;
    const { pixels } = workspace(tilePx);
    const surface = { x: left, y: top, width: tilePx, height: tilePx, pixels: pixels.fill(0) };
    for (const runs of [layer.runs, this.rasterise(piece)]) blendRuns(runs, left, top, surface, OPAQUE);
    layer.runs = packRuns(pixels, tilePx);
    layer.count++;
  }

  private rasterise(piece: Piece): PixelRuns {
    const { context } = workspace(this.tilePx);
    // Clearing the whole canvas also drops the binding's record of earlier drawing.
    context.resetTransform();
    context.clearRect(0, 0, this.tilePx, this.tilePx);
    context.translate(-this.left, -this.top);
    piece.draw(context, { x: this.left, y: this.top, width: this.tilePx, height: this.tilePx });
    return packRuns(wordsOf(context.canvas.data()), this.tilePx);
  }
}

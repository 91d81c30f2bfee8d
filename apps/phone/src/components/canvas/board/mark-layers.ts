import type { Mark, Stroke, TextMark } from '@overmark/core/board/items';

export type MarkLayer = { readonly key: string; readonly fades: boolean } & (
  | { readonly kind: 'strokes'; readonly strokes: Stroke[] }
  | { readonly kind: 'text'; readonly mark: TextMark }
  | { readonly kind: 'live'; readonly stroke: Stroke }
);

/** A new stroke repaints no more than this many others; more layers would cost a bitmap each. */
const STROKES_PER_LAYER = 400;

const batchOf = (stroke: Stroke): number => Math.floor(stroke.order / STROKES_PER_LAYER);

/** Keeps marks in depth order on few layers. Text, a fading mark and the open stroke each get their own. */
export function markLayers(marks: readonly Mark[], open: Stroke | null): MarkLayer[] {
  const layers: MarkLayer[] = [];
  for (const mark of marks) {
    const own = { key: mark.id, fades: mark.fade };
    const top = layers[layers.length - 1];
    if (mark.tool === 'text') layers.push({ ...own, kind: 'text', mark });
    else if (mark === open) layers.push({ ...own, kind: 'live', stroke: mark });
    else if (
      top?.kind === 'strokes' &&
      !top.fades &&
      !mark.fade &&
      batchOf(top.strokes[0] ?? mark) === batchOf(mark)
    )
      top.strokes.push(mark);
    else layers.push({ ...own, kind: 'strokes', strokes: [mark] });
  }
  return layers;
}

import type { TextLine } from '@overmark/core/board/items';
import { useEffect, useEffectEvent } from 'react';

import { markFontFamily } from '@/theme/mark-font';

import type { LineBreakerProps } from './line-breaker';

const EM = 100;

const split = (text: string, granularity: 'word' | 'grapheme'): string[] =>
  Array.from(new Intl.Segmenter(undefined, { granularity }).segment(text), ({ segment }) => segment);

/** Words with the spaces and punctuation that follow them, so that no line starts with either. */
function unbreakables(text: string): string[] {
  const pieces: string[] = [];
  for (const piece of split(text, 'word')) {
    const before = pieces.at(-1);
    const clings = /^\s/.test(piece) || (/^\p{P}/u.test(piece) && !/\s$/.test(before ?? ''));
    if (before !== undefined && clings) pieces[pieces.length - 1] += piece;
    else pieces.push(piece);
  }
  return pieces;
}

function breakLines(text: string, font: string, maxWidthEm: number): TextLine[] {
  const context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  context.font = font;
  const widthEm = (line: string): number => context.measureText(line.trimEnd()).width / EM;
  const pieces = unbreakables(text).flatMap((word) =>
    widthEm(word) > maxWidthEm ? split(word, 'grapheme') : word,
  );
  const lines: string[] = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (line !== undefined && widthEm(line + piece) <= maxWidthEm) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => ({ text: line.trimEnd(), widthEm: widthEm(line) }));
}

/** A browser does not tell where it broke its lines, so they are broken here. */
export function LineBreaker({ text, bold, maxWidthEm, onLines }: LineBreakerProps): null {
  const report = useEffectEvent(onLines);
  useEffect(
    () => report(breakLines(text, `${EM}px ${markFontFamily(bold)}`, maxWidthEm)),
    [text, bold, maxWidthEm],
  );
  return null;
}

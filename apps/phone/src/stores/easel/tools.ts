import type { Ink } from '@overmark/core/board/board';
import type { InkPoint } from '@overmark/core/board/ink-points';
import type { Stroke, TextStyle } from '@overmark/core/board/items';

import { usePreferences } from '../preferences';

export type Tool = Stroke['tool'] | 'text' | 'spotlight' | 'zoom' | 'image';
export type MarkTool = Stroke['tool'] | 'text';
export type SheetName = 'ink' | 'fade' | 'text' | 'display' | 'save';

export interface Tools {
  readonly tool: Tool;
  /** Comes back when the spotlight, the zoom or an image is done with. */
  readonly markTool: MarkTool;
  readonly color: string;
  readonly width: number;
  readonly fade: boolean;
  readonly textStyle: TextStyle;
  /** Where the text that is being typed will go. */
  readonly textAt: InkPoint | null;
  readonly sheet: SheetName | null;
  readonly preparingImage: boolean;
}

export function startingTools(): Tools {
  const { defaultColor, defaultWidth, fadeDefault } = usePreferences.getState();
  return {
    tool: 'pen',
    markTool: 'pen',
    color: defaultColor,
    width: defaultWidth,
    fade: fadeDefault,
    textStyle: { size: 48, bold: false, background: true },
    textAt: null,
    sheet: null,
    preparingImage: false,
  };
}

export const isMarkTool = (tool: Tool): tool is MarkTool =>
  tool !== 'spotlight' && tool !== 'zoom' && tool !== 'image';

export function inkOf({ color, fade }: Tools): Ink {
  const { fadeSeconds, keepHandwritingTogether } = usePreferences.getState();
  return { color, fade, fadeSeconds, keepTogether: keepHandwritingTogether };
}

import { createHash } from 'node:crypto';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import type { Display } from '@overmark/core/protocol/computer-state';
import { tellApart } from '../tell-apart';
import type { Rect } from './win32';

/** A part of the desktop, in real pixels from the primary monitor's top-left corner. */
export interface Monitor {
  /** Such as `\\.\DISPLAY1`, which Windows may hand to another monitor after replugging. */
  readonly source: string;
  readonly bounds: Rect;
  readonly primary: boolean;
  readonly dpi: number;
}

/** A physical screen. Mirrored ones share a source. */
export interface Panel {
  readonly source: string;
  readonly devicePath: string;
  readonly name: string;
  readonly builtIn: boolean;
}

export interface PlacedDisplay {
  readonly display: Display;
  readonly bounds: Rect;
  readonly scale: number;
}

const DPI_AT_100_PERCENT = 96;

export function placeDisplays(monitors: readonly Monitor[], panels: readonly Panel[]): PlacedDisplay[] {
  const ordered = monitors.toSorted((a, b) => a.bounds.left - b.bounds.left || a.bounds.top - b.bounds.top);
  const shownOn = ordered.map((monitor) => {
    const mirrors = panels.filter((panel) => panel.source === monitor.source);
    return mirrors.find((panel) => panel.builtIn) ?? mirrors[0];
  });
  const names = tellApart(
    shownOn.map((panel) => (panel?.builtIn ? 'Built-in display' : panel?.name || 'Display')),
  );
  return ordered.map(({ source, bounds, primary, dpi }, index) => ({
    bounds,
    scale: dpi / DPI_AT_100_PERCENT,
    display: {
      // A device path can be longer than an id may be.
      id: createHash('sha256')
        .update(shownOn[index]?.devicePath || source)
        .digest('hex')
        .slice(0, 16),
      name: names[index]!,
      widthPx: bounds.right - bounds.left,
      heightPx: bounds.bottom - bounds.top,
      builtIn: shownOn[index]?.builtIn ?? false,
      primary,
    },
  }));
}

/** Scaling plays no part: the process is DPI-aware, so Windows speaks to it in real pixels. */
export function onDesktop(rect: PixelRect, bounds: Rect): PixelRect {
  return { ...rect, x: bounds.left + rect.x, y: bounds.top + rect.y };
}

/** A maximised window never matches: its frame hangs over the monitor's edges. */
export function fillsMonitor(window: Rect, monitor: Rect): boolean {
  return (['left', 'top', 'right', 'bottom'] as const).every((edge) => window[edge] === monitor[edge]);
}

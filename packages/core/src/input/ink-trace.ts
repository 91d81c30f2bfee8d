import type { Board, Pen } from '../board/board';
import { inkPoint, type InkPoint } from '../board/ink-points';
import type { Refusal } from '../board/refusals';
import type { TouchPoint } from '../geometry/spaces';
import { contentAt, isOnPicture, type Viewport } from '../geometry/viewport';
import type { Contact, Trace } from './gestures';
import { distance } from './motion';

/** Measured on the glass, so that pinching in gives finer ink. */
const LEAST_STEP = 2;

interface InkRequest {
  readonly board: Board;
  readonly displayId: string;
  readonly pen: Pen;
  readonly viewport: Viewport;
}

/** Starts a stroke where the contact landed. Null beside the picture, and the reason if it is refused. */
export function traceInk(request: InkRequest, first: Contact): Trace | Refusal | null {
  const { board, displayId, pen, viewport } = request;
  if (!isOnPicture(viewport, first.at)) return null;
  let { at: kept, pressure } = first;
  let isDot = true;
  const pointAt = (touch: TouchPoint): InkPoint => inkPoint(contentAt(viewport, touch), pressure);
  const keep = (touch: TouchPoint): void => {
    kept = touch;
    isDot = false;
    board.extendStroke(pointAt(touch));
  };

  const trace: Trace = {
    move(contact) {
      pressure = contact.pressure ?? pressure;
      if (distance(kept, contact.at) >= LEAST_STEP) keep(contact.at);
    },
    end(at = kept) {
      // A tap that wobbles stays a dot; anything longer ends exactly where it lifted.
      const step = distance(kept, at);
      if (isDot ? step >= LEAST_STEP : step > 0) keep(at);
      board.endStroke();
    },
    cancel: () => board.cancelStroke(),
  };
  return board.beginStroke(displayId, pen, pointAt(first.at)) ?? trace;
}

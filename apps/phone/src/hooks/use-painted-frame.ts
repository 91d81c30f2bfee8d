import type { Frame } from '@overmark/core/session/phone/frames';
import { useStore } from 'zustand';

import { useEasel } from './use-easel';

/** The frame on the glass, if it is one that shows the overlay too; what it shows is not drawn again. */
export function usePaintedFrame(): Frame | null {
  return useStore(useEasel().frames.state, ({ showing }) => (showing?.painted == null ? null : showing));
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { useEasel } from '@/hooks/use-easel';

import { glyph } from './tool-glyph';

export function HistoryButtons(): ReactElement {
  const { board, view } = useEasel();
  const { canUndo, canRedo, imageInHand } = useStore(board.state);
  const displayId = useStore(view, ({ display }) => display?.id);
  return (
    <>
      <IconButton
        label="Undo"
        icon={glyph('undo')}
        disabled={!canUndo && !imageInHand}
        onPress={() => board.undo()}
      />
      <IconButton label="Redo" icon={glyph('redo')} disabled={!canRedo} onPress={() => board.redo()} />
      <IconButton
        label="Clear"
        icon={glyph('clear')}
        disabled={!displayId}
        onPress={() => board.clear(displayId)}
      />
    </>
  );
}

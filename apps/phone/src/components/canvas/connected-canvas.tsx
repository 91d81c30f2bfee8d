import type { PhoneSession } from '@overmark/core/session/phone/phone-session';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { WhiteMat } from '@/api/photos/white-mat';
import { IconButton } from '@/components/ui/icon-button';
import { useLeaving } from '@/hooks/use-leaving';
import { easelFor } from '@/stores/easel/easel';
import { BOARD_COLORS } from '@/theme/board';

import { BoardGlass } from './board/board-glass';
import { CanvasLayout } from './canvas-layout';
import { ConnectionIndicator } from './controls/connection-indicator';
import { DisplayButton } from './controls/display-button';
import { Pill } from './controls/pill';
import { StageTools } from './controls/stage-tools';
import { Strip } from './controls/strip';
import { GreyBoardNote } from './grey-board-note';
import { SessionNotes } from './session-notes';
import { DisplaySheet } from './sheets/display-sheet';
import { SaveSheet } from './sheets/save-sheet';

export function ConnectedCanvas({ session }: { session: PhoneSession }): ReactElement {
  const easel = easelFor(session);
  const leave = useLeaving(session);
  const needsUser = useStore(session.state, ({ phase }) => !['connected', 'lost', 'closed'].includes(phase));

  // Connecting explains a take-over or a refused token, and leads back here with the board as it was.
  useEffect(() => {
    if (!needsUser) return;
    easel.gestures.interrupt();
    easel.showSheet(null);
    router.replace('/connecting');
  }, [needsUser, easel]);

  const startSaving = (): void => {
    easel.board.finish();
    session.holdForSave();
    easel.showSheet('save');
  };

  return (
    <CanvasLayout
      easel={easel}
      leading={
        <>
          <Pill>
            <IconButton label="Leave" icon="chevron-back" onPress={leave} />
          </Pill>
          <ConnectionIndicator session={session} />
        </>
      }
      trailing={
        <>
          <DisplayButton session={session} />
          <Pill>
            <IconButton label="Save" icon="download-outline" onPress={startSaving} />
          </Pill>
        </>
      }
      strip={<Strip session={session} />}
      stageTools={<StageTools session={session} />}
      notes={<SessionNotes session={session} />}
    >
      <BoardGlass ground={BOARD_COLORS.grey}>
        <GreyBoardNote session={session} />
      </BoardGlass>
      <WhiteMat />
      <DisplaySheet session={session} />
      <SaveSheet session={session} />
    </CanvasLayout>
  );
}

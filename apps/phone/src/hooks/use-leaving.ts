import { isFading } from '@overmark/core/board/items';
import type { PhoneSession } from '@overmark/core/session/phone/phone-session';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ask } from '@/components/ui/dialog';
import { leave } from '@/stores/session';

async function offerToClear(session: PhoneSession): Promise<void> {
  const { board } = session;
  board.finish();
  if (board.scene.list().every(isFading)) return leave();
  const connected = session.state.getState().phase === 'connected';
  const answer = await ask({
    title: 'Leave the Canvas?',
    message: connected
      ? 'Your marks are still on the computer’s screen.'
      : 'Marks that have not reached the computer will be lost. The others stay on its screen until you clear it there.',
    choices: connected
      ? [
          { answer: 'keep', label: 'Keep marks' },
          { answer: 'clear', label: 'Clear and leave', destructive: true },
        ]
      : [{ answer: 'keep', label: 'Leave', destructive: true }],
  });
  if (answer === 'clear') board.clear();
  if (answer) leave();
}

/** Returns what Leave does. Android's Back does the same, since a stroke from the edge can set it off. */
export function useLeaving(session: PhoneSession): () => void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        void offerToClear(session);
        return true;
      });
      return () => subscription.remove();
    }, [session]),
  );
  return () => void offerToClear(session);
}

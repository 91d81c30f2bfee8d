import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { leave, useSession, type CurrentSession } from '@/stores/session';

/**
 * The session that a screen was opened for. It stays the same while the screen slides away, after the
 * session has closed. A screen reached with none, by a typed address or a browser's history, goes Home.
 */
export function useScreenSession(): CurrentSession {
  const [opened] = useState(useSession.getState);
  useFocusEffect(
    useCallback(() => {
      if (!opened.session) leave();
    }, [opened]),
  );
  return opened;
}

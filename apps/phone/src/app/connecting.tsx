import type { ReactElement } from 'react';

import { ConnectionProgress } from '@/components/connecting/connection-progress';
import { useScreenSession } from '@/hooks/use-screen-session';

export default function ConnectingScreen(): ReactElement | null {
  const { session, pickedName } = useScreenSession();
  return session && <ConnectionProgress session={session} pickedName={pickedName} />;
}

import type { ReactElement } from 'react';

import { ConnectedCanvas } from '@/components/canvas/connected-canvas';
import { useScreenSession } from '@/hooks/use-screen-session';

export default function CanvasScreen(): ReactElement | null {
  const { session } = useScreenSession();
  return session && <ConnectedCanvas session={session} />;
}

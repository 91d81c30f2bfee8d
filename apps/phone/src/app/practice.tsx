import type { ReactElement } from 'react';

import { PracticeCanvas } from '@/components/canvas/practice-canvas';

export default function PracticeScreen(): ReactElement {
  return <PracticeCanvas />;
}

import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useEasel, useTools } from '@/hooks/use-easel';
import type { SheetName } from '@/stores/easel/tools';

interface CanvasSheetProps {
  name: SheetName;
  title: string;
  children: ReactNode;
}

/** Open while the easel names it, so that no two are ever open together. */
export function CanvasSheet({ name, title, children }: CanvasSheetProps): ReactElement {
  const easel = useEasel();
  const open = useTools((tools) => tools.sheet === name);
  // A native sheet reports that it has gone only after its slide, when another may be open already.
  const close = (): void => {
    if (easel.tools.getState().sheet === name) easel.showSheet(null);
  };
  return (
    <Sheet open={open} title={title} onClose={close}>
      {children}
    </Sheet>
  );
}

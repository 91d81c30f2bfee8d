import { BottomSheet, RNHostView } from '@expo/ui';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/theme/use-theme';

export interface SheetFrameProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetFrame({ open, onClose, children }: SheetFrameProps): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  return (
    <BottomSheet isPresented={open} onDismiss={onClose} contentPadding={0} containerColor={palette.sheet}>
      <RNHostView matchContents={{ vertical: true }}>
        <View style={{ maxHeight: height * 0.8 }}>{children}</View>
      </RNHostView>
    </BottomSheet>
  );
}

import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useEasel, useTools } from '@/hooks/use-easel';
import { mirroredZoom } from '@/stores/easel/easel';

import { Picture } from './picture';
import { TouchSurface } from './touch-surface';

/** All the room that the controls leave: it takes the touches, and holds the picture. */
export function BoardGlass({ ground, children }: { ground: string; children?: ReactNode }): ReactElement {
  const easel = useEasel();
  const { glass, display, pinch } = useStore(easel.view);
  const tool = useTools((tools) => tools.tool);
  const zoom = useStore(easel.stage, (stage) => mirroredZoom(stage, tool));
  const viewport = useMemo(
    () => glass && display && { glass, display, pinch, zoom },
    [glass, display, pinch, zoom],
  );
  return (
    <View
      testID="glass"
      style={styles.glass}
      onLayout={({ nativeEvent: { layout } }) =>
        easel.setGlass({ width: layout.width, height: layout.height })
      }
    >
      <TouchSurface gestures={easel.gestures}>
        {viewport && display && (
          <Picture viewport={viewport} display={display} ground={ground}>
            {children}
          </Picture>
        )}
      </TouchSurface>
    </View>
  );
}

const styles = StyleSheet.create({ glass: { flex: 1, overflow: 'hidden' } });

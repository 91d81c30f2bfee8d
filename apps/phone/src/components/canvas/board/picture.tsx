import { screenBox, type Viewport } from '@overmark/core/geometry/viewport';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useEasel } from '@/hooks/use-easel';
import { useLiveView } from '@/hooks/use-live-view';
import { useMarkCount } from '@/hooks/use-scene-items';
import { useSettled } from '@/hooks/use-settled';
import type { DrawnDisplay } from '@/stores/easel/easel';
import { usePalette } from '@/theme/use-theme';

import { LivePicture } from './live-picture';
import { Marks } from './marks';
import { PlacedImages } from './placed-images';
import { projectionOf } from './projection';
import { StageVeil } from './stage-veil';

/** A pinch moves and scales the ink as it was last painted. It is painted afresh once the fingers rest. */
const REST_MS = 100;
/** And now and then while they move, so that ink comes into view: less often, the more there is to paint. */
const repaintEveryMs = (marks: number): number => 150 + marks;

const posed = (x: number, y: number, scale: number): ViewStyle => ({
  transform: [{ translateX: x }, { translateY: y }, { scale }],
});

interface PictureProps {
  viewport: Viewport;
  display: DrawnDisplay;
  ground: string;
  /** Lies on the ground, under everything else. */
  children?: ReactNode;
}

/** One display, from back to front: live view, images, the spotlight and marks. */
export function Picture({ viewport, display, ground, children }: PictureProps): ReactElement {
  const box = screenBox(viewport);
  const marks = useMarkCount(useEasel().board.scene, display.id);
  const now = useMemo(() => projectionOf(viewport), [viewport]);
  const settled = useSettled(now, REST_MS, repaintEveryMs(marks));
  const painted = settled.glass === now.glass && settled.display === now.display ? settled : now;
  useLiveView(painted.scale * display.widthPx, display.widthPx);

  const outlineColor = usePalette().fill;
  const growth = now.scale / painted.scale;
  const [x, y] = [now.x - box.x, now.y - box.y];
  const { glass } = viewport;
  return (
    <View
      testID="board"
      style={[
        styles.board,
        { width: box.width, height: box.height, backgroundColor: ground, outlineColor },
        // Layout would round these to whole pixels, and the picture would lie beside where touches put it.
        posed(box.x, box.y, 1),
      ]}
    >
      {children}
      <View
        style={[styles.layer, { width: display.widthPx, height: display.heightPx }, posed(x, y, now.scale)]}
      >
        <LivePicture display={display} />
        <PlacedImages display={display} scale={painted.scale} />
      </View>
      <View style={[styles.layer, glass, posed(-box.x, -box.y, 1)]}>
        <StageVeil viewport={viewport} />
      </View>
      <View style={[styles.layer, glass, posed(x - painted.x * growth, y - painted.y * growth, growth)]}>
        <Marks displayId={display.id} projection={painted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    position: 'absolute',
    left: 0,
    top: 0,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left', pointerEvents: 'none' },
});

import { imagePlacement } from '@overmark/core/geometry/image-placement';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useEasel } from '@/hooks/use-easel';
import { usePaintedFrame } from '@/hooks/use-painted-frame';
import { useImages } from '@/hooks/use-scene-items';
import type { DrawnDisplay } from '@/stores/easel/easel';
import { BOARD_COLORS } from '@/theme/board';

const Photo = memo(function Photo({ jpeg }: { jpeg: string }): ReactElement {
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
      cachePolicy="none"
      contentFit="fill"
      allowDownscaling={false}
      style={StyleSheet.absoluteFill}
    />
  );
});

interface PlacedImagesProps {
  display: DrawnDisplay;
  /** Layout points on the glass for each display pixel. */
  scale: number;
}

/** Laid out in display pixels. Each keeps one size and is posed by a transform, so it is decoded once. */
export function PlacedImages({ display, scale }: PlacedImagesProps): ReactElement[] {
  const { board } = useEasel();
  const inHand = useStore(board.state, (state) => state.imageInHand);
  const painted = usePaintedFrame();
  return useImages(board.scene, display.id).map(({ image, jpeg }) => {
    const { centre, width, rotationDeg } = imagePlacement(image, display);
    const growth = width / image.widthPx;
    const pose = {
      width: image.widthPx,
      height: image.heightPx,
      opacity: image.id !== inHand && painted?.shows(image.id) ? 0 : 1,
      transform: [
        { translateX: centre.x - image.widthPx / 2 },
        { translateY: centre.y - image.heightPx / 2 },
        { rotate: `${rotationDeg}deg` },
        { scale: growth },
      ],
    };
    return (
      <View key={image.id} testID="image" style={[styles.image, pose]}>
        {jpeg !== undefined && <Photo jpeg={jpeg} />}
        {image.id === inHand && <View style={[styles.edge, { borderWidth: 2 / (scale * growth) }]} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  image: { position: 'absolute', left: 0, top: 0, backgroundColor: BOARD_COLORS.missingImage },
  edge: { position: 'absolute', inset: 0, borderColor: BOARD_COLORS.handle },
});

import type { DisplaySize } from '@overmark/core/geometry/spaces';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useEasel } from '@/hooks/use-easel';

import { FrameImage } from './frame-image';

/** The computer's screen, laid out in display pixels. */
export function LivePicture({ display }: { display: DisplaySize }): ReactElement[] {
  const stack = useEasel().frames;
  return useStore(stack.state, ({ frames }) => frames).map((frame) => {
    const { rect, size } = frame;
    const [across, down] = [display.widthPx / size.widthPx, display.heightPx / size.heightPx];
    const place = { left: rect.x * across, top: rect.y * down, width: rect.width * across };
    return (
      <View key={frame.key} style={{ position: 'absolute', ...place, height: rect.height * down }}>
        <FrameImage frame={frame} onDisplay={() => stack.displayed(frame)} />
      </View>
    );
  });
}

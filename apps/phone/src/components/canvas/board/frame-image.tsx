import type { Frame } from '@overmark/core/session/phone/frames';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface FrameImageProps {
  frame: Frame;
  onDisplay: () => void;
}

/** The pieces are base64 here, so no byte passes through JavaScript, and with no cache none reaches a disk. */
export function FrameImage({ frame, onDisplay }: FrameImageProps): ReactElement {
  return (
    <Image
      testID="frame"
      source={{ uri: `data:image/jpeg;base64,${frame.jpeg.join('')}` }}
      cachePolicy="none"
      transition={0}
      contentFit="fill"
      allowDownscaling={false}
      onDisplay={onDisplay}
      style={StyleSheet.absoluteFill}
    />
  );
}

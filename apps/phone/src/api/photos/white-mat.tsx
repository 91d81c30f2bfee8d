import { useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import Svg, { Image, Rect } from 'react-native-svg';
import { create } from 'zustand';

import type { PhotoSize } from './photo-format';

const GIVE_UP_MS = 15_000;

interface Job {
  readonly uri: string;
  readonly size: PhotoSize;
  done(pngBase64: string): void;
}

const useJob = create<Job | null>(() => null);

/**
 * JPEG has no transparency, and Android's encoder turns it black. expo-image-manipulator cannot fill it on
 * a phone, so the picture is drawn over white by `WhiteMat`. Gives a data URI.
 */
export function layOnWhite(uri: string, size: PhotoSize): Promise<string> {
  return new Promise<string>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The image was never drawn.')), GIVE_UP_MS);
    const done = (pngBase64: string): void => {
      clearTimeout(timer);
      // iOS breaks its base64 into lines.
      resolve(`data:image/png;base64,${pngBase64.replaceAll('\n', '')}`);
    };
    useJob.setState({ uri, size, done }, true);
  }).finally(() => useJob.setState(null, true));
}

/** One point in size and all but clear: Android loads an image only when it is really drawn. */
export function WhiteMat(): ReactElement | null {
  const job = useJob();
  const svg = useRef<Svg>(null);
  if (!job) return null;
  const { width, height } = job.size;
  // iOS takes the size in points, and Android in pixels.
  const density = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const output = { width: Math.ceil(width / density), height: Math.ceil(height / density) };
  return (
    <Svg
      ref={svg}
      width={1}
      height={1}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      style={styles.mat}
    >
      <Rect width={width} height={height} fill="white" />
      <Image
        testID="matted"
        href={{ uri: job.uri }}
        width={width}
        height={height}
        onLoad={() => svg.current?.toDataURL(job.done, output)}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ mat: { position: 'absolute', opacity: 0.02 } });

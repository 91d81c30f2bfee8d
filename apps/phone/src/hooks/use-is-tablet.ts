import { useWindowDimensions } from 'react-native';

/** By the window, not the device: a tablet in split view lays out as a phone. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= 600;
}

import { CameraView } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Browsers lend the camera only to https and loopback pages. */
export async function prepareScanner(): Promise<boolean> {
  if (!(await CameraView.isAvailableAsync())) return false;
  // Left alone, expo-camera fetches its decoder from a CDN.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
  return true;
}

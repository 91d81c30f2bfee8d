import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { prepareScanner } from '@/api/scanner';

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'unavailable';

async function requestAccess(): Promise<CameraAccess> {
  if (!(await prepareScanner())) return 'unavailable';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Asks once, and looks again when the user comes back from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    requestAccess().then(setAccess, () => setAccess('unavailable'));
  }, []);

  useEffect(() => {
    if (access !== 'denied') return;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setAccess('granted');
    });
    return () => subscription.remove();
  }, [access]);

  return access;
}

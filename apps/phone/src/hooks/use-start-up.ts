import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadComputers } from '@/stores/computers';
import { preferencesStore } from '@/stores/preferences';

void SplashScreen.preventAutoHideAsync();

/** True once what the device has stored is in memory, so that no screen shows a default first. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([preferencesStore.load(), loadComputers()]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);
  return ready;
}

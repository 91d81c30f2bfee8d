import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';

const WHY = 'Overmark uses the camera only to read the code on your computer.';

export function NoCamera({ denied }: { denied: boolean }): ReactElement {
  const inBrowser = Platform.OS === 'web';
  if (denied) {
    return (
      <Page centred>
        <Notice
          icon="camera-outline"
          title="Allow the camera"
          help={`${WHY} Allow it in ${inBrowser ? 'the browser’s settings for this page' : 'Settings'}, then come back.`}
        >
          {!inBrowser && <Button label="Settings" onPress={() => Linking.openSettings()} />}
        </Notice>
      </Page>
    );
  }
  return (
    <Page centred>
      {inBrowser ? (
        <Notice
          icon="camera-outline"
          title="No camera for this page"
          help="Choose “Use a phone’s browser” on the computer, and scan its code with this device’s own camera app."
        />
      ) : (
        <Notice
          icon="camera-outline"
          title="The camera won’t start"
          help="Close other apps that use it, or pick your computer from a list."
        >
          <Button label="Computers on this Wi-Fi" onPress={() => router.replace('/wifi')} />
        </Notice>
      )}
    </Page>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { means } from '@/api/reach';
import { CableWait } from '@/components/finding/cable-wait';
import { ScanInstead } from '@/components/finding/other-ways';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';

export default function UsbScreen(): ReactElement {
  return (
    <Page>
      <Stack.Screen options={{ title: 'Use USB' }} />
      {means.cable ? (
        <CableWait cable={means.cable} />
      ) : (
        <Notice
          icon="flash"
          title="This version can’t use the cable"
          help="That needs the installed Overmark app. Or plug in, turn on USB tethering or Personal Hotspot, and scan the QR code."
        >
          <ScanInstead />
        </Notice>
      )}
    </Page>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { means } from '@/api/reach';
import { NearbyComputers } from '@/components/finding/nearby-computers';
import { WifiComputers } from '@/components/finding/wifi-computers';
import { Page } from '@/components/ui/page';

export default function WifiScreen(): ReactElement {
  return (
    <Page>
      <Stack.Screen options={{ title: 'Computers on this Wi-Fi' }} />
      <WifiComputers />
      {means.bluetooth && <NearbyComputers bluetooth={means.bluetooth} />}
    </Page>
  );
}

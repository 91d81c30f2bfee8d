import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';

export function ScanInstead(): ReactElement {
  return <Button label="Scan QR" icon="qr-code" onPress={() => router.replace('/scan')} />;
}

export function CableInstead(): ReactElement {
  return <Button label="Use USB" icon="flash" kind="secondary" onPress={() => router.replace('/usb')} />;
}

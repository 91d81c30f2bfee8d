import type { Transport } from '@overmark/core/protocol/link';

import type { IconName } from '@/components/ui/icon';

export const TRANSPORTS: Record<Transport, { name: string; icon: IconName }> = {
  wifi: { name: 'Wi-Fi', icon: 'wifi' },
  usb: { name: 'USB', icon: 'flash' },
  bluetooth: { name: 'Bluetooth', icon: 'bluetooth' },
};

import type { Transport } from '@overmark/core/protocol/link';

export const TRANSPORT_NAMES: Readonly<Record<Transport, string>> = {
  wifi: 'Wi-Fi',
  usb: 'USB',
  bluetooth: 'Bluetooth',
};

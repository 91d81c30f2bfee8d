import type { Target } from '@overmark/core/session/phone/attempt';
import { Platform } from 'react-native';

import { Bluetooth } from './links/bluetooth';
import { dialAndroidCable, dialAppleCable } from './links/cable';
import { discoveryOver } from './links/discovery';
import { routesToKnown, type KnownComputer, type Means } from './links/routes';
import { browser } from './native/browser';
import { loopbackServer } from './native/loopback-server';
import { radio } from './native/radio';

export type { KnownComputer };

export const means: Means = {
  discover: browser && discoveryOver(browser),
  cable: Platform.OS === 'android' ? dialAndroidCable : loopbackServer && dialAppleCable(loopbackServer),
  bluetooth: radio && new Bluetooth(radio),
};

/** Every way that may lead to a known computer. */
export const reach = (computer: KnownComputer): Target => routesToKnown(means, computer);

import { SERVICE_TYPE } from '@overmark/core/protocol/meeting-points';
import { NativeModules } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import type { Browser } from '../links/discovery';

/** iOS refuses a search with Bonjour's "policy denied", or with NSNetServices' unknown or not-allowed error. */
const REFUSAL = /-65570|-72000|-72008/;

const browse: Browser = ({ found, lost, denied }) => {
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', ({ name, addresses = [], port, txt }) => found({ name, addresses, port, txt }));
  zeroconf.on('remove', lost);
  zeroconf.on('error', ({ message }) => REFUSAL.test(message) && denied());
  zeroconf.scan(SERVICE_TYPE, 'tcp', 'local.');
  return () => {
    zeroconf.removeDeviceListeners();
    zeroconf.stop();
  };
};

/** Null in Expo Go. */
export const browser: Browser | null = NativeModules.RNZeroconf ? browse : null;

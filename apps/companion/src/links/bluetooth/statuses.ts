import { notReady, ready } from '../transport';

/** What fits in a scan response beside its own header. */
export const ADVERTISED_NAME_BYTES = 26;

export const AVAILABLE = ready(
  'Nearby phones can find this computer. Bluetooth carries drawing and controls only.',
);
export const NO_ADAPTER = notReady('This computer has no Bluetooth adapter that phones can connect to.');
export const TURNED_OFF = notReady('Bluetooth is turned off on this computer.');
export const NOT_ALLOWED = notReady(
  'Overmark may not use Bluetooth. Allow it for the app that runs Overmark in the system’s settings, and start it again.',
);

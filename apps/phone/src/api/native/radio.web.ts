import type { Radio } from '../links/bluetooth';

/** A page on plain http may not use Bluetooth. */
export const radio: Radio | null = null;

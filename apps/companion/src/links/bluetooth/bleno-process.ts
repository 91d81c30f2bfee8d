// Runs bleno in a process of its own: macOS kills a program that touches Bluetooth without the right to ask.
import type { ConnectionHandle, UpdateValueCallback } from '@stoprocent/bleno';
import { GATT } from '@overmark/core/protocol/meeting-points';
import type { RadioEvent, RadioOrder } from './bleno';

const tell = (event: RadioEvent): unknown => process.send?.(event);
process.on('disconnect', () => process.exit());

/** With no name it only reports the adapter's state. */
const [, , name] = process.argv;
const { default: bleno } = await import('@stoprocent/bleno').catch(() => {
  tell({ type: 'state', state: 'unsupported' });
  return new Promise<never>(() => undefined);
});

const subscribers = new Map<string, { valueBytes: number; notify: UpdateValueCallback }>();

function left(handle: ConnectionHandle): void {
  if (subscribers.delete(String(handle))) tell({ type: 'left', phone: String(handle) });
}

const toPhone = new bleno.Characteristic({
  uuid: GATT.toPhone,
  properties: ['notify'],
  onSubscribe: (handle, valueBytes, notify) => subscribers.set(String(handle), { valueBytes, notify }),
  onUnsubscribe: left,
});
const toComputer = new bleno.Characteristic({
  uuid: GATT.toComputer,
  properties: ['write'],
  onWriteRequest(handle, value, _offset, _withoutResponse, answer) {
    const phone = String(handle);
    const subscriber = subscribers.get(phone);
    if (!subscriber) return answer(bleno.Characteristic.RESULT_UNLIKELY_ERROR);
    answer(bleno.Characteristic.RESULT_SUCCESS);
    tell({ type: 'written', phone, value, valueBytes: subscriber.valueBytes });
  },
});

async function advertise(as: string): Promise<void> {
  await bleno.setServicesAsync([
    new bleno.PrimaryService({ uuid: GATT.service, characteristics: [toComputer, toPhone] }),
  ]);
  await bleno.startAdvertisingAsync(as, [GATT.service]);
}

process.on('message', ({ phone, value }: RadioOrder) => subscribers.get(phone)?.notify(Buffer.from(value)));
bleno.on('disconnect', (_address, handle) => left(handle));
bleno.on('stateChange', (state) => {
  if (state !== 'poweredOn' || name === undefined) return tell({ type: 'state', state });
  advertise(name).then(
    () => tell({ type: 'state', state }),
    () => tell({ type: 'state', state: 'unsupported' }),
  );
});

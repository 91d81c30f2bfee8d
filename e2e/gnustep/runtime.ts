// GNUstep, and the few calls by which its Objective-C runtime differs from Apple's.
import koffi from 'koffi';

export const libobjc = koffi.load('libobjc.so.4', { global: true });
export const foundation = koffi.load(process.env.GNUSTEP_BASE_LIBRARY!, { global: true });
export const appKit = koffi.load(process.env.GNUSTEP_GUI_LIBRARY!, { global: true });

export const getClass = libobjc.func('void *objc_getClass(str name)');
export const selector = libobjc.func('void *sel_registerName(str name)');
export const classOf = (object: bigint): bigint => koffi.decode(object, 'void *');
const lookUp = libobjc.func('void *objc_msg_lookup(void *receiver, void *selector)');

export function send(result: string, receiver: bigint, name: string, ...args: [string, unknown][]) {
  const type = koffi.proto(result, ['void *', 'void *', ...args.map(([argType]) => argType)]);
  const values = args.map(([, value]) => value);
  return koffi.decode(lookUp(receiver, selector(name)), type)(receiver, selector(name), ...values);
}

export const newString = (text: string): bigint =>
  send('void *', send('void *', getClass('NSString'), 'alloc'), 'initWithUTF8String:', ['str', text]);
export const textOf = (object: bigint): string =>
  send('str', send('void *', object, 'description'), 'UTF8String');

export const runtimeGaps = {
  object_getClass: classOf,
  objc_autoreleasePoolPush: () => send('void *', getClass('NSAutoreleasePool'), 'new'),
  objc_autoreleasePoolPop: (pool: bigint) => send('void', pool, 'release'),
};

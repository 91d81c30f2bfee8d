import { bind } from '../foreign';
import { fromNSArray, fromNSString, localizedName, toNSString } from './foundation';
import { coreGraphics } from './frameworks';
import type { Screen } from './layout';
import { type CGRect, classNamed, type Id, method, withPool } from './objc';

const screens = method<Id | null>('id', 'screens');
const frame = method<CGRect>('CGRect', 'frame');
const backingScaleFactor = method<number>('double', 'backingScaleFactor');
const deviceDescription = method<Id>('id', 'deviceDescription');
const objectForKey = method<Id | null, [Id]>('id', 'objectForKey:', 'id');
const unsignedIntValue = method<number>('uint32', 'unsignedIntValue');

const displayFact = (name: string): ((display: number) => number) =>
  bind(coreGraphics, `uint32 ${name}(uint32 display)`);
const CGDisplayIsBuiltin = displayFact('CGDisplayIsBuiltin');
const hardwareFacts = ['CGDisplayVendorNumber', 'CGDisplayModelNumber', 'CGDisplaySerialNumber'].map(
  displayFact,
);

/** Cocoa lists a set of mirrored displays once. */
export function listScreens(): Screen[] {
  return withPool(() =>
    fromNSArray(screens(classNamed('NSScreen'))).flatMap((screen) => {
      const number = objectForKey(deviceDescription(screen), toNSString('NSScreenNumber'));
      if (!number) return [];
      const display = unsignedIntValue(number);
      return {
        hardwareId: hardwareFacts.map((fact) => fact(display).toString(16)).join('-'),
        name: fromNSString(localizedName(screen)) || 'Display',
        builtIn: CGDisplayIsBuiltin(display) !== 0,
        frame: frame(screen),
        scale: backingScaleFactor(screen),
      };
    }),
  );
}

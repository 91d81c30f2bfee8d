// Takes the place of macos/frameworks.ts. AppKit and Foundation are GNUstep's; the rest is a stand-in.
import koffi, { type LibraryHandle } from 'koffi';
import { appKit, foundation, libobjc, runtimeGaps } from './runtime';
import { standInFunctions, standInSymbols } from './stand-in';

/** Calls go through koffi both ways, so a prototype that does not parse or fit its arguments fails here. */
function withFunctions(functions: Record<string, unknown>, library?: LibraryHandle) {
  return {
    func(prototype: string) {
      const name = /(\w+)\(/.exec(prototype)![1];
      if (library && !(name in functions)) return library.func(prototype);
      const type = koffi.proto(prototype);
      return koffi.decode(koffi.register(functions[name] as () => unknown, koffi.pointer(type)), type);
    },
    symbol: (name: string) => standInSymbols[name],
  };
}

const quartz = withFunctions(standInFunctions);

export const libSystem = koffi.load('libc.so.6');
export const objc = withFunctions(runtimeGaps, libobjc);
export {
  appKit,
  foundation,
  quartz as applicationServices,
  quartz as coreFoundation,
  quartz as coreGraphics,
};

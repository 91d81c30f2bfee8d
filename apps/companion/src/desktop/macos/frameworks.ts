import koffi, { type LibraryHandle } from 'koffi';

const framework = (name: string): LibraryHandle =>
  koffi.load(`/System/Library/Frameworks/${name}.framework/${name}`);

export const libSystem = koffi.load('/usr/lib/libSystem.B.dylib');
export const objc = koffi.load('/usr/lib/libobjc.A.dylib');
export const coreFoundation = framework('CoreFoundation');
export const foundation = framework('Foundation');
/** It links QuartzCore, which has CATransaction. */
export const appKit = framework('AppKit');
export const coreGraphics = framework('CoreGraphics');
export const applicationServices = framework('ApplicationServices');

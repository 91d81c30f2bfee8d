// Cocoa methods that GNUstep lacks, or that would start its daemons.
import koffi from 'koffi';
import { macFiles } from './mac-state';
import { classOf, getClass, libobjc, newString, selector, send, textOf } from './runtime';

const mac = macFiles();
const replaceMethod = libobjc.func(
  'void *class_replaceMethod(void *type, void *name, void *code, str types)',
);
const allocateClass = libobjc.func('void *objc_allocateClassPair(void *parent, str name, size_t extra)');
const registerClass = libobjc.func('void objc_registerClassPair(void *type)');
const C_TYPES: Record<string, string> = {
  '@': 'void *',
  ':': 'void *',
  v: 'void',
  C: 'bool',
  i: 'int32',
  q: 'int64',
  Q: 'uint64',
};

/** `encoding` is Objective-C's: the result, the receiver, the selector, then each argument. */
function define(type: bigint, name: string, encoding: string, body: (...args: never[]) => unknown) {
  const [result, ...args] = [...encoding].map((letter) => C_TYPES[letter]);
  const code = koffi.register(
    (_receiver: bigint, _selector: bigint, ...values: never[]) => body(...values),
    koffi.pointer(koffi.proto(result, args)),
  );
  replaceMethod(type, selector(name), code, encoding);
}

function newClass(name: string): bigint {
  const type = allocateClass(getClass('NSObject'), name, 0);
  registerClass(type);
  return type;
}

const autoreleased = (text: string) => send('void *', newString(text), 'autorelease');

function runningApp(className: string, name: string): bigint {
  const type = newClass(className);
  define(type, 'localizedName', '@@:', () => autoreleased(name));
  define(type, 'processIdentifier', 'i@:', () => 42);
  return send('void *', type, 'new');
}

export function addMissingMethods() {
  define(getClass('NSApplication'), 'setActivationPolicy:', 'C@:q', () => true);
  define(getClass('NSApplication'), 'finishLaunching', 'v@:', () => undefined);
  define(getClass('NSScreen'), 'localizedName', '@@:', () => autoreleased('Écran'));
  define(getClass('NSWindow'), 'setAnimationBehavior:', 'v@:q', () => undefined);
  define(classOf(newClass('CATransaction')), 'flush', 'v@:', () => undefined);

  define(getClass('NSProcessInfo'), 'beginActivityWithOptions:reason:', '@@:Q@', (options: number) => {
    mac.record('begin activity', options.toString(16));
    return autoreleased(options.toString(16));
  });
  define(getClass('NSProcessInfo'), 'endActivity:', 'v@:@', (token) =>
    mac.record('end activity', textOf(token)),
  );

  const [browser, terminal] = [runningApp('Browser', 'Google Chrome'), runningApp('Terminal', 'Terminal')];
  const workspaceType = newClass('Workspace');
  define(workspaceType, 'frontmostApplication', '@@:', () => browser);
  define(workspaceType, 'notificationCenter', '@@:', () => null);
  define(workspaceType, 'openURL:', 'C@:@', (url) => (mac.record('open', textOf(url)), true));
  const workspace = send('void *', workspaceType, 'new');
  define(classOf(getClass('NSWorkspace')), 'sharedWorkspace', '@@:', () => workspace);
  define(classOf(getClass('NSRunningApplication')), 'runningApplicationsWithBundleIdentifier:', '@@:@', () =>
    send('void *', getClass('NSArray'), 'arrayWithObject:', ['void *', terminal]),
  );
}

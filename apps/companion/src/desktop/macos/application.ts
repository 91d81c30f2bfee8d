import {
  dictionaryOf,
  fromNSArray,
  fromNSString,
  localizedName,
  release,
  retain,
  toNSString,
} from './foundation';
import { foundation } from './frameworks';
import { classNamed, constant, type Id, method, withPool } from './objc';

const NSApplicationActivationPolicyAccessory = 1;
const NSApplicationActivationPolicyProhibited = 2;
const NSEventMaskAny = 0xffff_ffff_ffff_ffffn;
const NSActivityUserInitiatedAllowingIdleSystemSleep = 0xef_ffffn;
const NSActivityIdleSystemSleepDisabled = 1n << 20n;
const NSActivityIdleDisplaySleepDisabled = 1n << 40n;

const sharedApplication = method<Id>('id', 'sharedApplication');
const setActivationPolicy = method<boolean, [number]>('bool', 'setActivationPolicy:', 'int64');
const finishLaunching = method('void', 'finishLaunching');
const standardUserDefaults = method<Id>('id', 'standardUserDefaults');
const registerDefaults = method<void, [Id]>('void', 'registerDefaults:', 'id');
const nextEvent = method<Id | null, [mask: bigint, until: Id, mode: Id, dequeue: boolean]>(
  'id',
  'nextEventMatchingMask:untilDate:inMode:dequeue:',
  'uint64',
  'id',
  'id',
  'bool',
);
const sendEvent = method<void, [Id]>('void', 'sendEvent:', 'id');
const distantPast = method<Id>('id', 'distantPast');
const processInfo = method<Id>('id', 'processInfo');
const beginActivity = method<Id, [bigint, Id]>('id', 'beginActivityWithOptions:reason:', 'uint64', 'id');
const endActivity = method<void, [Id]>('void', 'endActivity:', 'id');
const sharedWorkspace = method<Id>('id', 'sharedWorkspace');
const frontmostApplication = method<Id | null>('id', 'frontmostApplication');
const processIdentifier = method<number>('int32', 'processIdentifier');
const runningApplications = method<Id | null, [Id]>('id', 'runningApplicationsWithBundleIdentifier:', 'id');

const application = (): Id => sharedApplication(classNamed('NSApplication'));
export const workspace = (): Id => sharedWorkspace(classNamed('NSWorkspace'));

/** An accessory app has no Dock icon, and may show windows over full-screen apps. */
export function launchAsAccessory(): void {
  withPool(() => {
    // Launching would otherwise try to open our arguments as documents, and take the keyboard.
    const setting = dictionaryOf(toNSString('NSTreatUnknownArgumentsAsOpen'), toNSString('NO'));
    registerDefaults(standardUserDefaults(classNamed('NSUserDefaults')), setting);
    setActivationPolicy(application(), NSApplicationActivationPolicyProhibited);
    finishLaunching(application());
    pumpEvents();
    setActivationPolicy(application(), NSApplicationActivationPolicyAccessory);
  });
}

/** Node runs no Cocoa run loop, and without one the screen list and the front app go stale. */
export function pumpEvents(): void {
  withPool(() => {
    const [app, now] = [application(), distantPast(classNamed('NSDate'))];
    const mode = constant(foundation, 'NSDefaultRunLoopMode');
    const next = (): Id | null => nextEvent(app, NSEventMaskAny, now, mode, true);
    for (let event = next(); event; event = next()) sendEvent(app, event);
  });
}

function holdActivity(options: bigint, reason: string): () => void {
  const info = (): Id => processInfo(classNamed('NSProcessInfo'));
  let token: Id | null = withPool(() => retain(beginActivity(info(), options, toNSString(reason))));
  return () =>
    withPool(() => {
      if (!token) return;
      endActivity(info(), token);
      release(token);
      token = null;
    });
}

/** App Nap would slow our timers by seconds. Returns a function that allows it again. */
export function preventAppNap(): () => void {
  return holdActivity(NSActivityUserInitiatedAllowingIdleSystemSleep, 'Overmark is waiting for a phone');
}

/** Returns a function that allows sleep again. */
export function preventSleep(): () => void {
  const options = NSActivityIdleSystemSleepDisabled | NSActivityIdleDisplaySleepDisabled;
  return holdActivity(options, 'Someone is presenting with Overmark');
}

export function frontApp(): { name: string; processId: number } | null {
  return withPool(() => {
    const app = frontmostApplication(workspace());
    return app ? { name: fromNSString(localizedName(app)), processId: processIdentifier(app) } : null;
  });
}

/** macOS gives permissions to the app that started us, such as Terminal, and names it to its children. */
export function launchingAppName(): string | null {
  const bundleId = process.env.__CFBundleIdentifier;
  if (!bundleId) return null;
  return withPool(() => {
    const [app] = fromNSArray(runningApplications(classNamed('NSRunningApplication'), toNSString(bundleId)));
    return (app && fromNSString(localizedName(app))) || null;
  });
}

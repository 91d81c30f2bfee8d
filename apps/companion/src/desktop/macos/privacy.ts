import { bind } from '../foreign';
import { workspace } from './application';
import { dictionaryOf, toNSString } from './foundation';
import { applicationServices, coreGraphics } from './frameworks';
import { classNamed, constant, type Id, method, withPool } from './objc';

export type Permission = 'screenRecording' | 'accessibility';

const SETTINGS = 'x-apple.systempreferences:com.apple.preference.security';
const PANES = { screenRecording: 'Privacy_ScreenCapture', accessibility: 'Privacy_Accessibility' };

const numberWithBool = method<Id, [boolean]>('id', 'numberWithBool:', 'bool');
const URLWithString = method<Id, [Id]>('id', 'URLWithString:', 'id');
const openURL = method<boolean, [Id]>('bool', 'openURL:', 'id');

const CGPreflightScreenCaptureAccess = bind<() => boolean>(
  coreGraphics,
  'bool CGPreflightScreenCaptureAccess()',
);
const CGRequestScreenCaptureAccess = bind<() => boolean>(coreGraphics, 'bool CGRequestScreenCaptureAccess()');
const AXIsProcessTrusted = bind<() => number>(applicationServices, 'uint8 AXIsProcessTrusted()');
const AXIsProcessTrustedWithOptions = bind<(options: Id) => number>(
  applicationServices,
  'uint8 AXIsProcessTrustedWithOptions(void *options)',
);

/** Never shows a prompt. */
export function granted(): Record<Permission, boolean> {
  return withPool(() => ({
    screenRecording: CGPreflightScreenCaptureAccess(),
    accessibility: AXIsProcessTrusted() !== 0,
  }));
}

/** Shows the system's prompt, which also puts the app in the pane's list. It does not wait for an answer. */
export function request(permission: Permission): void {
  withPool(() => {
    if (permission === 'screenRecording') return CGRequestScreenCaptureAccess();
    const yes = numberWithBool(classNamed('NSNumber'), true);
    const prompt = constant(applicationServices, 'kAXTrustedCheckOptionPrompt');
    return AXIsProcessTrustedWithOptions(dictionaryOf(prompt, yes));
  });
}

export function openPane(permission: Permission): void {
  withPool(() => {
    const url = URLWithString(classNamed('NSURL'), toNSString(`${SETTINGS}?${PANES[permission]}`));
    openURL(workspace(), url);
  });
}

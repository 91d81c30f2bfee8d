import koffi, { type TypeObject } from 'koffi';
import { UserError } from '../../user-error';
import { bind } from '../foreign';

/** Any Win32 handle or pointer. BOOL is a four-byte integer, so it is a number here. */
export type Handle = bigint;

export interface Rect {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

if (process.arch === 'ia32') throw new UserError('Overmark needs the 64-bit edition of Node.js.');

export const user32 = koffi.load('user32.dll');
export const gdi32 = koffi.load('gdi32.dll');
export const kernel32 = koffi.load('kernel32.dll');

koffi.struct('POINT', { x: 'int32', y: 'int32' });
koffi.struct('SIZE', { cx: 'int32', cy: 'int32' });
koffi.struct('RECT', { left: 'int32', top: 'int32', right: 'int32', bottom: 'int32' });

export const wideText = (length: number): TypeObject => koffi.array('char16_t', length, 'String');

const GetLastError = bind<() => number>(kernel32, 'uint32 GetLastError()');

/** For the calls that answer failure with zero or a null handle. */
export function succeeded<Result>(result: Result | null, call: string): Result {
  if (!result) throw new Error(`${call} failed with Windows error ${GetLastError()}.`);
  return result;
}

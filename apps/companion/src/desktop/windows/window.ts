import koffi from 'koffi';
import { bind } from '../foreign';
import { type Handle, kernel32, type Rect, succeeded, user32 } from './win32';

const CLASS_NAME = 'OvermarkOverlay';
const WS_POPUP = 0x8000_0000;
const WS_EX_TOPMOST = 0x8;
const WS_EX_TRANSPARENT = 0x20;
const WS_EX_TOOLWINDOW = 0x80;
const WS_EX_LAYERED = 0x8_0000;
const WS_EX_NOACTIVATE = 0x800_0000;
const HWND_TOPMOST = -1;
const SWP_NOSIZE = 0x1;
const SWP_NOMOVE = 0x2;
const SWP_NOACTIVATE = 0x10;
const SWP_SHOWWINDOW = 0x40;
const PM_REMOVE = 1;
const MSG_BYTES = 48;

koffi.struct('WNDCLASSW', {
  style: 'uint32',
  lpfnWndProc: 'void *',
  cbClsExtra: 'int',
  cbWndExtra: 'int',
  hInstance: 'void *',
  hIcon: 'void *',
  hCursor: 'void *',
  hbrBackground: 'void *',
  lpszMenuName: 'str16',
  lpszClassName: 'str16',
});

type Box = [x: number, y: number, width: number, height: number];
const GetModuleHandleW = bind<(name: null) => Handle>(kernel32, 'void *GetModuleHandleW(str16 name)');
const RegisterClassW = bind<(info: object) => number>(user32, 'uint16 RegisterClassW(const WNDCLASSW *info)');
const CreateWindowExW = bind<
  (...args: [number, string, string, number, ...Box, null, null, Handle, null]) => Handle | null
>(
  user32,
  'void *CreateWindowExW(uint32 exStyle, str16 className, str16 title, uint32 style, int x, int y, ' +
    'int width, int height, void *parent, void *menu, void *instance, void *param)',
);
const SetPropW = bind<(window: Handle, name: string, value: number) => number>(
  user32,
  'int SetPropW(void *window, str16 name, intptr_t value)',
);
const SetWindowPos = bind<(...args: [Handle, number, ...Box, number]) => number>(
  user32,
  'int SetWindowPos(void *window, intptr_t after, int x, int y, int width, int height, uint32 flags)',
);
const PeekMessageW = bind<(message: Buffer, window: null, min: 0, max: 0, remove: number) => number>(
  user32,
  'int PeekMessageW(_Out_ void *message, void *window, uint32 min, uint32 max, uint32 remove)',
);
const DispatchMessageW = bind<(message: Buffer) => unknown>(
  user32,
  'intptr_t DispatchMessageW(const void *message)',
);
export const DestroyWindow = bind<(window: Handle) => number>(user32, 'int DestroyWindow(void *window)');

const instance = GetModuleHandleW(null);
// Windows' own procedure answers every message, so Windows never calls into JavaScript.
const lpfnWndProc: unknown = user32.symbol('DefWindowProcW');
succeeded(RegisterClassW({ lpfnWndProc, hInstance: instance, lpszClassName: CLASS_NAME }), 'RegisterClassW');

/** A hidden window that clicks pass through, that never takes the keyboard and has no task bar button. */
export function createOverlayWindow({ left, top, right, bottom }: Rect): Handle | null {
  const exStyle = WS_EX_LAYERED | WS_EX_TRANSPARENT | WS_EX_TOPMOST | WS_EX_NOACTIVATE | WS_EX_TOOLWINDOW;
  const box: Box = [left, top, right - left, bottom - top];
  const window = CreateWindowExW(
    exStyle,
    CLASS_NAME,
    'Overmark',
    WS_POPUP,
    ...box,
    null,
    null,
    instance,
    null,
  );
  // Otherwise the shell takes it for a full-screen app, and lets windows cover the task bar.
  if (window) SetPropW(window, 'NonRudeHWND', 1);
  return window;
}

export function raiseWindow(window: Handle): void {
  SetWindowPos(window, HWND_TOPMOST, 0, 0, 0, 0, SWP_NOMOVE | SWP_NOSIZE | SWP_NOACTIVATE | SWP_SHOWWINDOW);
}

const message = Buffer.alloc(MSG_BYTES);

/** Other programs wait on their broadcasts until every window's thread has done this. */
export function pumpMessages(): void {
  while (PeekMessageW(message, null, 0, 0, PM_REMOVE)) DispatchMessageW(message);
}

import koffi from 'koffi';
import { bind } from '../foreign';
import type { Monitor } from './layout';
import { type Handle, type Rect, user32, wideText } from './win32';

const DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE = -3;
const DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2 = -4;
const MDT_EFFECTIVE_DPI = 0;
const MONITORINFOF_PRIMARY = 1;

const MONITORINFOEXW = koffi.struct('MONITORINFOEXW', {
  cbSize: 'uint32',
  rcMonitor: 'RECT',
  rcWork: 'RECT',
  dwFlags: 'uint32',
  szDevice: wideText(32),
});
koffi.proto('int MONITORENUMPROC(void *monitor, void *dc, void *rect, intptr_t data)');

const SetProcessDpiAwarenessContext = bind<(context: number) => number>(
  user32,
  'int SetProcessDpiAwarenessContext(intptr_t context)',
);
const EnumDisplayMonitors = bind<
  (dc: null, clip: null, visit: (monitor: Handle) => number, data: 0) => number
>(user32, 'int EnumDisplayMonitors(void *dc, const RECT *clip, MONITORENUMPROC *visit, intptr_t data)');
const GetMonitorInfoW = bind<(monitor: Handle, info: object) => number>(
  user32,
  'int GetMonitorInfoW(void *monitor, _Inout_ MONITORINFOEXW *info)',
);
const GetDpiForMonitor = bind<(monitor: Handle, type: number, x: [number], y: [number]) => number>(
  koffi.load('shcore.dll'),
  'int32 GetDpiForMonitor(void *monitor, int type, _Inout_ uint32 *x, _Inout_ uint32 *y)',
);

/** Must come before any window or monitor call, or Windows scales every coordinate and blurs the ink. */
export function workInRealPixels(): void {
  if (!SetProcessDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2)) {
    SetProcessDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE);
  }
}

export function listMonitors(): Monitor[] {
  const handles: Handle[] = [];
  EnumDisplayMonitors(null, null, (handle) => handles.push(handle), 0);
  return handles.flatMap((handle) => {
    const info = { cbSize: MONITORINFOEXW.size, rcMonitor: {} as Rect, dwFlags: 0, szDevice: '' };
    // It fails for a monitor that was unplugged a moment ago.
    if (!GetMonitorInfoW(handle, info)) return [];
    const dpi: [number] = [96];
    GetDpiForMonitor(handle, MDT_EFFECTIVE_DPI, dpi, [96]);
    const primary = (info.dwFlags & MONITORINFOF_PRIMARY) !== 0;
    return [{ source: info.szDevice, bounds: info.rcMonitor, primary, dpi: dpi[0] }];
  });
}

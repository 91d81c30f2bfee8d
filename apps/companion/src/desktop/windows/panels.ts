import koffi, { type TypeObject } from 'koffi';
import { bind } from '../foreign';
import type { Panel } from './layout';
import { user32, wideText } from './win32';

const ERROR_SUCCESS = 0;
const QDC_ONLY_ACTIVE_PATHS = 2;
const DISPLAYCONFIG_DEVICE_INFO_GET_SOURCE_NAME = 1;
const DISPLAYCONFIG_DEVICE_INFO_GET_TARGET_NAME = 2;
const MODE_INFO_BYTES = 64;
/** DISPLAYCONFIG_OUTPUT_TECHNOLOGY_: LVDS, DISPLAYPORT_EMBEDDED, UDI_EMBEDDED and INTERNAL. */
const BUILT_IN_CONNECTORS = [6, 11, 13, 0x8000_0000];

interface Endpoint {
  readonly adapterId: object;
  readonly id: number;
}

koffi.struct('LUID', { LowPart: 'uint32', HighPart: 'int32' });
const DISPLAYCONFIG_PATH_INFO = koffi.struct({
  source: koffi.struct({ adapterId: 'LUID', id: 'uint32', modeInfoIdx: 'uint32', statusFlags: 'uint32' }),
  target: koffi.struct({
    adapterId: 'LUID',
    id: 'uint32',
    modeInfoIdx: 'uint32',
    outputTechnology: 'uint32',
    rotation: 'uint32',
    scaling: 'uint32',
    refreshRate: koffi.array('uint32', 2),
    scanLineOrdering: 'uint32',
    targetAvailable: 'int32',
    statusFlags: 'uint32',
  }),
  flags: 'uint32',
});
const header = koffi.struct({ type: 'uint32', size: 'uint32', adapterId: 'LUID', id: 'uint32' });
const DISPLAYCONFIG_SOURCE_DEVICE_NAME = koffi.struct({ header, viewGdiDeviceName: wideText(32) });
const DISPLAYCONFIG_TARGET_DEVICE_NAME = koffi.struct({
  header,
  flags: 'uint32',
  outputTechnology: 'uint32',
  edidManufactureId: 'uint16',
  edidProductCodeId: 'uint16',
  connectorInstance: 'uint32',
  monitorFriendlyDeviceName: wideText(64),
  monitorDevicePath: wideText(128),
});

type Count = [number];
const GetDisplayConfigBufferSizes = bind<(flags: number, paths: Count, modes: Count) => number>(
  user32,
  'int32 GetDisplayConfigBufferSizes(uint32 flags, _Out_ uint32 *paths, _Out_ uint32 *modes)',
);
const QueryDisplayConfig = bind<
  (flags: number, pathCount: Count, paths: Buffer, modeCount: Count, modes: Buffer, topology: null) => number
>(
  user32,
  'int32 QueryDisplayConfig(uint32 flags, _Inout_ uint32 *pathCount, _Out_ void *paths, ' +
    '_Inout_ uint32 *modeCount, _Out_ void *modes, void *topology)',
);
const DisplayConfigGetDeviceInfo = bind<(request: Buffer) => number>(
  user32,
  'int32 DisplayConfigGetDeviceInfo(_Inout_ void *request)',
);

/** Text fields are empty where Windows has no answer. */
function deviceInfo<Info>(type: number, layout: TypeObject, { adapterId, id }: Endpoint): Info {
  const request = Buffer.alloc(layout.size);
  koffi.encode(request, header, { type, size: layout.size, adapterId, id });
  DisplayConfigGetDeviceInfo(request);
  return koffi.decode(request, layout) as Info;
}

/** Null while Windows cannot say, as on the lock screen or in the middle of a change. */
export function listPanels(): Panel[] | null {
  const [pathCount, modeCount]: [Count, Count] = [[0], [0]];
  if (GetDisplayConfigBufferSizes(QDC_ONLY_ACTIVE_PATHS, pathCount, modeCount) !== ERROR_SUCCESS) return null;
  const paths = Buffer.alloc(pathCount[0] * DISPLAYCONFIG_PATH_INFO.size);
  const modes = Buffer.alloc(modeCount[0] * MODE_INFO_BYTES);
  const status = QueryDisplayConfig(QDC_ONLY_ACTIVE_PATHS, pathCount, paths, modeCount, modes, null);
  if (status !== ERROR_SUCCESS) return null;

  return Array.from({ length: pathCount[0] }, (_, index) => {
    const path = koffi.decode(paths, index * DISPLAYCONFIG_PATH_INFO.size, DISPLAYCONFIG_PATH_INFO) as {
      source: Endpoint;
      target: Endpoint & { outputTechnology: number };
    };
    const source = deviceInfo<{ viewGdiDeviceName: string }>(
      DISPLAYCONFIG_DEVICE_INFO_GET_SOURCE_NAME,
      DISPLAYCONFIG_SOURCE_DEVICE_NAME,
      path.source,
    );
    const target = deviceInfo<{ monitorFriendlyDeviceName: string; monitorDevicePath: string }>(
      DISPLAYCONFIG_DEVICE_INFO_GET_TARGET_NAME,
      DISPLAYCONFIG_TARGET_DEVICE_NAME,
      path.target,
    );
    return {
      source: source.viewGdiDeviceName,
      devicePath: target.monitorDevicePath,
      name: target.monitorFriendlyDeviceName,
      builtIn: BUILT_IN_CONNECTORS.includes(path.target.outputTechnology),
    };
  });
}

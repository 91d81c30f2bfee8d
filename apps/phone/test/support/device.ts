import { createElement } from 'react';

const freshDevice = () => ({
  storage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  storageFull: false,
  keychainBroken: false,
  cameraAllowed: true,
  network: { type: 'wifi', isConnected: true, details: { ipAddress: '192.0.2.2' } } as object,
  netInfoSettings: null as { reachabilityShouldRun(): boolean } | null,
});

/** The phone under the app, behind stand-ins for its native modules. It outlives a restart of the app. */
export const device = freshDevice();

export function resetDevice() {
  Object.assign(device, { ...freshDevice(), netInfoSettings: device.netInfoSettings });
}

export const asyncStorage = {
  getItem: async (key: string) => device.storage.get(key) ?? null,
  async setItem(key: string, value: string) {
    if (device.storageFull) throw new Error('database or disk is full');
    device.storage.set(key, value);
  },
};

function keychain(key: string) {
  // The real module's own rule for keys.
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (device.keychainBroken) throw new Error('User interaction is not allowed');
  return device.keychain;
}

export const secureStore = {
  getItemAsync: async (key: string) => keychain(key).get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void keychain(key).set(key, value),
  deleteItemAsync: async (key: string) => void keychain(key).delete(key),
};

const cameraPermission = async () => ({ granted: device.cameraAllowed });

export const camera = {
  Camera: { requestCameraPermissionsAsync: cameraPermission, getCameraPermissionsAsync: cameraPermission },
  CameraView: (props: object) => createElement('CameraView', props),
};

const networkListeners = new Set<(state: object) => void>();

export const netInfo = {
  configure: (settings) => (device.netInfoSettings = settings),
  fetch: async () => device.network,
  addEventListener(listener: (state: object) => void) {
    networkListeners.add(listener);
    listener(device.network);
    return () => networkListeners.delete(listener);
  },
};

export function changeNetwork(network: object) {
  device.network = network;
  for (const listener of networkListeners) listener(network);
}

import Constants from 'expo-constants';

// On the web, Expo's device name is only the browser's.
const browser = Constants.deviceName || 'Browser';
const device = /iPhone|iPad|Android/.exec(navigator.userAgent)?.[0];

export const defaultDeviceName = device ? `${browser} on ${device}` : browser;

import Constants from 'expo-constants';

export const defaultDeviceName = Constants.deviceName || 'Phone';

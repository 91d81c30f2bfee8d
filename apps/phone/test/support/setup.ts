import { beforeEach, jest } from '@jest/globals';
// First, so that its mocks are in place before any test loads the router.
import 'expo-router/testing-library';

import { resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./device').asyncStorage);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./device').netInfo);
jest.mock('expo-secure-store', () => jest.requireActual('./device').secureStore);
jest.mock('expo-camera', () => jest.requireActual('./device').camera);
jest.mock('expo-crypto', () => jest.requireActual('./native-crypto'));

// The router's test library swaps in Reanimated's mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// SwiftUI and Compose views are opaque to jest, so a sheet becomes its content and a slider nothing.
jest.mock('@expo/ui', () => ({
  BottomSheet: ({ isPresented, children }) => (isPresented ? children : null),
  Host: ({ children }) => children,
  RNHostView: ({ children }) => children,
  Slider: () => null,
}));

beforeEach(resetDevice);

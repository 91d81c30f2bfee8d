import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// SwiftUI and Compose views are opaque to jest, so a sheet becomes its content and a slider nothing.
jest.mock('@expo/ui', () => ({
  BottomSheet: ({ isPresented, children }) => (isPresented ? children : null),
  Host: ({ children }) => children,
  RNHostView: ({ children }) => children,
  Slider: () => null,
}));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

/** Starts the real app, with every route, at a path. Timers are jest's from here on. */
export async function openApp(path = '/') {
  const app = renderRouter('src/app', { initialUrl: path });
  await act(async () => {});
  return app;
}

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SessionKeeper } from '@/components/connecting/session-keeper';
import { BackButton } from '@/components/ui/back-button';
import { DialogHost } from '@/components/ui/dialog';
import { ToastHost } from '@/components/ui/toast';
import { useStartUp } from '@/hooks/use-start-up';
import { typeScale } from '@/theme/tokens';
import { usePalette, useScheme } from '@/theme/use-theme';

export { CrashNotice as ErrorBoundary } from '@/components/crash-notice';

/** A link or a reload that opens another screen still has Home beneath it. */
export const unstable_settings = { anchor: 'index' };

/** A stroke that starts at the edge of the board must not swipe the screen away. */
const board = { headerShown: false, gestureEnabled: false, autoHideHomeIndicator: true };

/** Phones have the system's own header. The web's has a back button too small for a thumb. */
const webHeader = { headerLeft: () => <BackButton />, headerTitleStyle: typeScale.heading };

export default function RootLayout(): ReactElement | null {
  const ready = useStartUp();
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  if (!ready) return null;

  const { page, text, accent, hairline } = palette;
  const colors = { ...base.colors, background: page, card: page, text, primary: accent, border: hairline };
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...base, colors }}>
        <StatusBar style="auto" />
        <Stack
          screenOptions={{
            headerBackButtonDisplayMode: 'minimal',
            headerShadowVisible: false,
            headerTitleAlign: 'center',
            ...(Platform.OS === 'web' && webHeader),
          }}
        >
          <Stack.Screen name="index" options={{ title: 'Overmark', headerShown: false }} />
          <Stack.Screen name="scan" options={{ title: 'Scan QR', headerShown: false }} />
          <Stack.Screen name="connecting" options={{ title: 'Connecting', headerShown: false }} />
          <Stack.Screen name="canvas" options={{ ...board, animation: 'fade' }} />
          <Stack.Screen name="practice" options={board} />
        </Stack>
        <SessionKeeper />
        <ToastHost />
        <DialogHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

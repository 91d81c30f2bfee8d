import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

/** The companion draws with the same two files. False until they are ready, or have failed to load. */
export function useMarkFonts(): boolean {
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_700Bold });
  return loaded || error !== null;
}

/** A phone falls back on its own fonts by itself; a browser would pick a serif. */
export function markFontFamily(bold: boolean): string {
  return (bold ? 'Inter_700Bold' : 'Inter_400Regular') + (Platform.OS === 'web' ? ', sans-serif' : '');
}

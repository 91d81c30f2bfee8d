import { CameraView } from 'expo-camera';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { GlassPanel } from '@/components/ui/glass-panel';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { palettes } from '@/theme/palette';
import { corners, space } from '@/theme/tokens';
import { SchemeScope } from '@/theme/use-theme';

interface ViewfinderProps {
  /** False while the system's own question about the camera is showing. */
  cameraAllowed: boolean;
  /** Why the code in view is of no use, if it isn't. */
  complaint: string | null;
  onCode: (text: string) => void;
  onCameraError: () => void;
}

const BRACKETS =
  'M1 22V11A10 10 0 0 1 11 1H22 M78 1H89A10 10 0 0 1 99 11V22 M99 78V89A10 10 0 0 1 89 99H78 M22 99H11A10 10 0 0 1 1 89V78';

export function Viewfinder({
  cameraAllowed,
  complaint,
  onCode,
  onCameraError,
}: ViewfinderProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const side = Math.min(320, width * 0.68, height * 0.56);
  const { dark } = palettes;
  const ink = complaint ? dark.warning : dark.text;
  return (
    <SchemeScope scheme="dark">
      <StatusBar style="light" />
      <View style={[styles.stage, { backgroundColor: dark.page }]}>
        {cameraAllowed && (
          <CameraView
            testID="camera"
            style={StyleSheet.absoluteFill}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onCode(data)}
            onMountError={onCameraError}
          />
        )}
        <View
          style={{
            borderRadius: side * 0.11,
            boxShadow: `0 0 0 ${width + height}px ${palettes.light.scrim}`,
          }}
        >
          <Svg width={side} height={side} viewBox="0 0 100 100">
            <Path d={BRACKETS} fill="none" stroke={ink} strokeWidth={1.8} strokeLinecap="round" />
          </Svg>
        </View>
        <GlassPanel style={styles.hint}>
          <Icon name={complaint ? 'warning' : 'qr-code-outline'} size={18} color={ink} />
          <Text variant="detail" aria-live="polite" style={styles.words}>
            {complaint ?? 'Aim at the code on your computer'}
          </Text>
        </GlassPanel>
        <GlassPanel style={[styles.close, { top: insets.top + space.md, left: insets.left + space.lg }]}>
          <IconButton label="Close" icon="close" onPress={() => router.back()} />
        </GlassPanel>
      </View>
    </SchemeScope>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
    overflow: 'hidden',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    ...corners.sheet,
  },
  words: { flexShrink: 1, fontWeight: '600' },
  close: { position: 'absolute', ...corners.pill },
});

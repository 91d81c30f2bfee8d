import { parsePairingLink } from '@overmark/core/protocol/pairing-link';
import { Stack } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { playHaptic } from '@/api/haptics';
import { NoCamera } from '@/components/scan/no-camera';
import { Viewfinder } from '@/components/scan/viewfinder';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { connectToKnown } from '@/stores/session';

const COMPLAINT_MS = 2000;

export default function ScanScreen(): ReactElement {
  const access = useCameraAccess();
  const [cameraFailed, setCameraFailed] = useState(false);
  const [complaining, setComplaining] = useState(false);
  const complaintTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const accepted = useRef(false);
  useEffect(() => () => clearTimeout(complaintTimer.current), []);

  // The camera reports a code many times a second, for as long as it is in view.
  function read(text: string): void {
    if (accepted.current) return;
    const link = parsePairingLink(text);
    if (link) {
      accepted.current = true;
      playHaptic('success');
      return connectToKnown(link);
    }
    setComplaining(true);
    clearTimeout(complaintTimer.current);
    complaintTimer.current = setTimeout(() => setComplaining(false), COMPLAINT_MS);
  }

  const blocked = cameraFailed || access === 'denied' || access === 'unavailable';
  return (
    <>
      <Stack.Screen options={{ headerShown: blocked }} />
      {blocked ? (
        <NoCamera denied={access === 'denied'} />
      ) : (
        <Viewfinder
          cameraAllowed={access === 'granted'}
          complaint={complaining ? 'Not a pairing code' : null}
          onCode={read}
          onCameraError={() => setCameraFailed(true)}
        />
      )}
    </>
  );
}

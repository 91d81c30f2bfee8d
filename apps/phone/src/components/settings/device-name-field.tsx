import { LIMITS } from '@overmark/core/protocol/limits';
import { isValidName } from '@overmark/core/protocol/text';
import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/ui/text-field';
import { setPreferences, usePreferences } from '@/stores/preferences';

function complaintAbout(name: string): string | null {
  if (isValidName(name)) return null;
  return name === '' ? 'Give this device a name.' : `Use at most ${LIMITS.nameCharacters} characters.`;
}

/** Saves as you type, so there is nothing to lose by going back. */
export function DeviceNameField(): ReactElement {
  const saved = usePreferences((preferences) => preferences.deviceName);
  const [typed, setTyped] = useState(saved);
  return (
    <TextField
      label="Device name"
      hint="Your computer shows this name when it asks to allow this device."
      error={complaintAbout(typed.trim())}
      value={typed}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={(text) => {
        setTyped(text);
        if (isValidName(text.trim())) setPreferences({ deviceName: text.trim() });
      }}
    />
  );
}

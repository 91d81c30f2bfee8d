import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Palette, type Scheme } from './palette';

const ForcedScheme = createContext<Scheme | null>(null);
const Raised = createContext(false);

const raisedPalettes: Record<Scheme, Palette> = {
  light: { ...palettes.light, page: palettes.light.sheet, card: palettes.light.raised },
  dark: { ...palettes.dark, page: palettes.dark.sheet, card: palettes.dark.raised },
};

/** Fixes the scheme for controls that sit over a picture or the camera. */
export function SchemeScope({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactElement {
  return <ForcedScheme value={scheme}>{children}</ForcedScheme>;
}

/** Lifts `page` and `card` a step, so that a list on a sheet still stands out from it. */
export function RaisedScope({ children }: { children: ReactNode }): ReactElement {
  return <Raised value>{children}</Raised>;
}

export function useScheme(): Scheme {
  const system = useColorScheme();
  return use(ForcedScheme) ?? (system === 'dark' ? 'dark' : 'light');
}

export function usePalette(): Palette {
  const scheme = useScheme();
  return (use(Raised) ? raisedPalettes : palettes)[scheme];
}

import { isNightTime } from '@moonwren/core';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance, StatusBar } from 'react-native';
import { useSessionState } from '@hooks/useServices';
import { useUserSetting } from '@hooks/useUserSetting';
import { minuteClock } from '@store/clock';
import { DAY_PALETTE, NIGHT_PALETTE } from '@theme/palette';
import { PaletteContext } from '@theme/PaletteContext';
import { Column } from './ui';

export function PaletteProvider({ children }: { children: ReactNode }) {
  const nightMode = useUserSetting('nightMode') ?? 'auto';
  const isAfterDark = useSyncExternalStore(minuteClock.subscribe, () =>
    isNightTime(minuteClock.getNow()),
  );
  // The launch screen is dark, and stays so until the user's setting is known.
  const isLoading = useSessionState((state) => state.status === 'loading');
  const isNight = isLoading || (nightMode === 'auto' ? isAfterDark : nightMode === 'on');
  const palette = isNight ? NIGHT_PALETTE : DAY_PALETTE;

  // Keyboards, pickers and share sheets follow the system color scheme.
  useEffect(() => Appearance.setColorScheme(isNight ? 'dark' : 'light'), [isNight]);

  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
      <Column
        fill
        gap="none"
        testID="app-background"
        style={{ backgroundColor: palette.background }}>
        {children}
      </Column>
    </PaletteContext>
  );
}

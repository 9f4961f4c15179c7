import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/palette';
import { LocaleContext } from '../hooks/useLocale';
import { PaletteContext } from '../hooks/usePalette';
import { useRuntime, useSettings } from '../hooks/useRuntime';
import { selectLocale } from '../i18n/locales';

/** Like `useColorScheme`, but a change during a session, such as at sunset, waits for its end. */
function useDeferredColorScheme() {
  const { activeSession } = useRuntime();
  const subscribe = useCallback(
    (notify) => {
      function notifyUnlessRecording() {
        if (activeSession.getState().recording === null) notify();
      }
      const appearanceSubscription = Appearance.addChangeListener(notifyUnlessRecording);
      const unsubscribeFromSession = activeSession.subscribe(notifyUnlessRecording);
      return () => {
        appearanceSubscription.remove();
        unsubscribeFromSession();
      };
    },
    [activeSession],
  );
  return useSyncExternalStore(subscribe, Appearance.getColorScheme);
}

/** Provides the palette and the locale that the preferences and the device select. */
export function PreferencesProvider({ children }) {
  const { systemUi } = useRuntime().adapters;
  const appearance = useSettings((state) => state.prefs.appearance);
  const language = useSettings((state) => state.prefs.language);
  const locale = selectLocale(language, useLocales());
  const systemScheme = useDeferredColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const barStyle = palette.isDark ? 'light' : 'dark';

  useEffect(() => {
    systemUi.applyTheme({ appearance, backgroundColor: palette.background });
  }, [appearance, palette, systemUi]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <LocaleContext value={locale}>{children}</LocaleContext>
    </PaletteContext>
  );
}

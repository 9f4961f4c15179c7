import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

import { StorageErrorScreen } from './FailureScreens';
import { FONT_FILES } from '../../constants/fontFiles';
import { useRuntime } from '../../hooks/useRuntime';

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export function StartupGate({ children }) {
  const { loadData, adapters } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [status, setStatus] = useState('loading');
  const isSplashVisible = status === 'loading' || !(areFontsLoaded || fontError);

  const loadAndReport = useCallback(
    () =>
      loadData().then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      ),
    [loadData],
  );

  function retryLoad() {
    setStatus('retrying');
    loadAndReport();
  }

  useEffect(() => {
    loadAndReport();
  }, [loadAndReport]);

  useEffect(() => {
    if (!isSplashVisible) adapters.systemUi.hideSplash();
  }, [adapters, isSplashVisible]);

  if (isSplashVisible) return null;
  if (status === 'ready') return children;
  return <StorageErrorScreen isRetrying={status === 'retrying'} onRetry={retryLoad} />;
}

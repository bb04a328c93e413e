import { useCallback, useEffect, useState } from 'react';
import { openStore } from '../store/openStore.js';

/** Loads the stored state and the fonts behind the splash screen. Returns { store, hasFailed, retry }. */
export function useStartup(services) {
  const [result, setResult] = useState(null);

  const loadApp = useCallback(() => {
    Promise.all([openStore(services), services.appShell.loadFonts()]).then(
      ([store]) => setResult({ store }),
      (error) => {
        console.error('Startup failed:', error);
        setResult({ hasFailed: true });
      },
    );
  }, [services]);

  useEffect(loadApp, [loadApp]);

  useEffect(() => {
    if (result) services.appShell.hideSplashScreen();
  }, [result, services]);

  return { ...result, retry: loadApp };
}

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '../../constants/fonts';
import { useRuntime } from '../../hooks/useRuntime';

/** Loads the fonts and the stored state behind the splash screen, and returns whether both are done. */
export function useAppStartup() {
    const { hydrate } = useRuntime();
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const [isHydrated, setIsHydrated] = useState(false);
    // After a font error the app runs with the system font.
    const isReady = isHydrated && (areFontsLoaded || Boolean(fontError));

    useEffect(() => {
        hydrate().then(() => setIsHydrated(true));
    }, [hydrate]);

    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
        }
    }, [isReady]);

    return isReady;
}

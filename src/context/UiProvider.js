import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { restoreLanguage } from '../i18n/i18n.js';
import { DialogProvider } from './DialogContext.js';
import { PortalProvider } from './PortalContext.js';
import { ToastProvider } from './ToastContext.js';

const FONT_SOURCES = {
  Montserrat_400Regular,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Provides what every component needs, and renders `children` once fonts and language are set. */
export function UiProvider({ children }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // The app stays usable in the system's font and the device's language.
    Promise.allSettled([loadFonts(FONT_SOURCES), restoreLanguage()]).then(() => setIsReady(true));
  }, []);
  if (!isReady) return null;

  return (
    <SafeAreaProvider>
      <ErrorBoundary>
        <PortalProvider>
          <ToastProvider>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </PortalProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

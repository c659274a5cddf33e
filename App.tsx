import { BIZUDGothic_400Regular } from '@expo-google-fonts/biz-udgothic/400Regular';
import { BIZUDGothic_700Bold } from '@expo-google-fonts/biz-udgothic/700Bold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './src/components/CrashBoundary';
import { DialogHost } from './src/components/DialogHost';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { LayerProvider } from './src/context/LayerContext';
import { ServicesContext, type ScreenServices } from './src/context/ServicesContext';
import { TranslationProvider } from './src/context/TranslationProvider';
import { ScreenStack } from './src/screens/ScreenStack';
import { startAppServices } from './src/services/appServices';

const FONTS = {
  BIZUDGothic_400Regular,
  BIZUDGothic_700Bold,
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
  ...Ionicons.font,
};

/** Starts the app on the services of one entry point, and returns its root component. */
export function createApp(services: ScreenServices): ComponentType {
  const startup = startAppServices(services);
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const [hasStarted, setHasStarted] = useState(false);
    // With a font error the app is still usable in the system font.
    const isReady = hasStarted && (areFontsLoaded || fontError !== null);

    useEffect(() => void startup.then(() => setHasStarted(true)), []);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <TranslationProvider>
              <AppearanceProvider>
                <LayerProvider>
                  <CrashBoundary onError={(error) => void services.crashQueue.reportError(error)}>
                    <DialogHost>
                      <ScreenStack />
                    </DialogHost>
                  </CrashBoundary>
                </LayerProvider>
              </AppearanceProvider>
            </TranslationProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TrainingSheet } from '@/components/apps/TrainingSheet';
import { NavigationTheme } from '@/components/shell/NavigationTheme';
import { RootStack } from '@/components/shell/RootStack';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppState } from '@/hooks/useAppState';
import { useTierSync } from '@/hooks/useTierSync';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Puts Home below a screen that a deep link opens, so that back stays in the app. */
export const unstable_settings = { anchor: '(drawer)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const isReady = useAppState((state) => state.isReady) && areFontsReady;
  useTierSync();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <NavigationTheme>
        <StatusBar style="light" />
        <RootStack />
        <TrainingSheet />
      </NavigationTheme>
    </GestureHandlerRootView>
  );
}

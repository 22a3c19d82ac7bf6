import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppState } from '@/hooks/useAppState';

/** Shows onboarding, and nothing else, until it is done. */
export function RootStack(): ReactElement {
  // Settings that could not be read are not a first run.
  const isFirstRun = useAppState(
    ({ settings, storageError }) => !settings.onboardingDone && storageError !== 'read',
  );
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isFirstRun}>
        <Stack.Screen name="(drawer)" />
        <Stack.Screen name="rules" />
        <Stack.Screen name="schedule" />
        <Stack.Screen name="place" />
        <Stack.Screen name="upgrade" />
        <Stack.Screen name="automatic-switching" />
      </Stack.Protected>
      <Stack.Protected guard={isFirstRun}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

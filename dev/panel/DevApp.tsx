import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { LIGHT_COLORS } from '@/constants/design';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { RootApp } from '@/RootApp';

import type { FakePhone } from '../FakePhone';
import { DevicePanel } from './DevicePanel';

const PHONE_WIDTH = 390;
const MIN_SIDE_BY_SIDE_WIDTH = 760;

/** The app and the device panel: side by side in a wide window, else one above the other. */
export function DevApp({ phone }: { phone: FakePhone }): ReactElement {
  const isPanelHidden = useStore(phone.device, (device) => device.isPanelHidden);
  const app = useStore(phone.device, (device) =>
    device.isProcessRunning && !device.isFastForwarding ? phone.app : null,
  );
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH && !isPanelHidden;

  return (
    <SafeAreaProvider>
      <View style={[styles.fill, isWide && styles.row]}>
        <View testID="app" style={[styles.app, isWide ? styles.fixedWidth : styles.fill]}>
          {app ? (
            <RootApp key={app.process.id} services={app.services} runtime={app.runtime} />
          ) : (
            <Text color="onHeader" isCentered>
              The app is not running.
            </Text>
          )}
        </View>
        {!isPanelHidden && (
          <ThemeProvider>
            <DevicePanel phone={phone} isCollapsible={!isWide} />
          </ThemeProvider>
        )}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  app: { justifyContent: 'center', overflow: 'hidden', backgroundColor: LIGHT_COLORS.header },
  fixedWidth: { width: PHONE_WIDTH },
});

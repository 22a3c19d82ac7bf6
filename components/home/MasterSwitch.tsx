import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchIndicator, Text, Touchable } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/hooks/useTheme';
import { formatEngineStatus } from '@/lib/format/engineText';
import type { AppState } from '@/lib/store/appState';

function selectStatusText({ settings, snapshot, engine }: AppState): string {
  return formatEngineStatus(engine, settings.engineEnabled && snapshot?.isPaused);
}

export function MasterSwitch(): ReactElement {
  const { colors } = useTheme();
  const actions = useActions();
  const isEnabled = useAppState((state) => state.settings.engineEnabled);
  const statusText = useAppState(selectStatusText);

  return (
    <Touchable
      role="switch"
      aria-label="Automatic saving"
      aria-checked={isEnabled}
      accessibilityHint={statusText}
      onPress={() => actions.setEngineEnabled(!isEnabled)}
      style={[styles.row, { backgroundColor: colors.headerInset }]}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong" color="onHeader">
          Automatic saving
        </Text>
        <Text variant="caption" color="onHeaderSecondary">
          {statusText}
        </Text>
      </View>
      <SwitchIndicator value={isEnabled} surface="header" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.lg,
  },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, COMPONENT_ICONS, SwitchRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { CPU_CAP_PCT_RANGE } from '@/types/extras';

import { ExtraNotice } from './ExtraNotice';
import { SavedSlider } from './SavedSlider';

const INITIAL_CAP_PCT = 60;
const CAP_STEP_PCT = 5;

/** Renders nothing on a phone whose CPU cannot be capped. */
export function CpuCard(): ReactElement | null {
  const { updateExtras } = useActions();
  const capPct = useAppState((state) => state.extras.cpuIdleCapPct);
  const isSupported = useAppState((state) => state.snapshot?.capabilities.cpu.supported);

  if (!isSupported) return null;
  return (
    <Card isPadded={false}>
      <SwitchRow
        icon={COMPONENT_ICONS.cpu}
        title="CPU idle cap"
        subtitle="Slower while the screen is off"
        value={capPct !== null}
        onValueChange={(isOn) => updateExtras({ cpuIdleCapPct: isOn ? INITIAL_CAP_PCT : null })}
        style={styles.header}
      />
      {capPct !== null && (
        <View style={styles.settings}>
          <SavedSlider
            label="Top speed when idle"
            value={capPct}
            range={CPU_CAP_PCT_RANGE}
            step={CAP_STEP_PCT}
            formatValue={(value) => `${value}%`}
            onSave={(cpuIdleCapPct) => updateExtras({ cpuIdleCapPct })}
          />
          <Text variant="caption" color="textSecondary">
            Full speed returns for calls, music and charging.
          </Text>
          <ExtraNotice component="cpu" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.lg },
  settings: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

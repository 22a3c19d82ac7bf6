import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatteryGauge } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useAppState } from '@/hooks/useAppState';
import { useFontScale } from '@/hooks/useFontScale';

import { ActiveProfileButton } from './ActiveProfileButton';
import { MasterSwitch } from './MasterSwitch';
import { PowerStatus } from './PowerStatus';

const GAUGE_SIZE = 128;
const MIN_DETAILS_WIDTH = 136;

export function HomeHero(): ReactElement {
  const fontScale = useFontScale();
  const gaugeProps = useAppState(({ snapshot, engine }) => ({
    batteryPct: snapshot?.batteryPct ?? null,
    isCharging: snapshot?.isPluggedIn,
    isLow: engine?.isLowBattery,
  }));

  return (
    <View style={styles.hero}>
      <View style={styles.summary}>
        <BatteryGauge {...gaugeProps} size={GAUGE_SIZE} />
        <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          <PowerStatus />
          <ActiveProfileButton />
        </View>
      </View>
      <MasterSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
    rowGap: SPACING.sm,
  },
  details: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs, paddingTop: SPACING.sm },
});

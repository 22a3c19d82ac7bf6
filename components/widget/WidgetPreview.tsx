import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatteryGauge, SwitchIndicator, Text } from '@/components/ui';
import { RADII, SPACING, type TextVariant } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import type { WidgetConfig, WidgetSize } from '@/types/widget';

import { describeWidget, type WidgetContent } from './widgetContent';

interface SizeMetrics {
  gaugeSize: number;
  profileVariant: TextVariant;
  statusVariant: TextVariant;
}

/** These metrics and the styles below mirror the Android module's `res/layout/widget_*.xml`. */
const SIZE_METRICS: Record<WidgetSize, SizeMetrics> = {
  small: { gaugeSize: 64, profileVariant: 'bodyStrong', statusVariant: 'meta' },
  medium: { gaugeSize: 60, profileVariant: 'bodyStrong', statusVariant: 'caption' },
  large: { gaugeSize: 104, profileVariant: 'subtitle', statusVariant: 'body' },
};

/** The preview is narrower than a placed widget, so it limits large text. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

interface WidgetPreviewProps {
  config: WidgetConfig;
  content: WidgetContent;
}

/** A picture of the home-screen widget. Its switch is not a control. */
export function WidgetPreview({ config, content }: WidgetPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { size, showBattery, showProfile, showSwitch } = config;
  const { gaugeSize, profileVariant, statusVariant } = SIZE_METRICS[size];
  const masterSwitch = showSwitch && (
    <View style={styles.switch}>
      <SwitchIndicator value={content.isEngineEnabled} surface="header" />
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={describeWidget(config, content)}
      style={[styles.stage, { backgroundColor: colors.inset, borderColor: colors.border }]}
    >
      <View
        importantForAccessibility="no-hide-descendants"
        style={[styles.widget, styles[size], { backgroundColor: colors.header }]}
      >
        {showBattery && <BatteryGauge batteryPct={content.batteryPct} size={gaugeSize} />}
        <View style={size === 'small' ? styles.centeredText : styles.leadingText}>
          {showProfile && (
            <Text variant={profileVariant} color="onHeader" {...TEXT_PROPS}>
              {content.profileName}
            </Text>
          )}
          <Text
            variant={statusVariant}
            color={content.isPaused ? 'onHeaderWarning' : 'onHeaderSecondary'}
            {...TEXT_PROPS}
          >
            {content.statusText}
          </Text>
          {size !== 'medium' && masterSwitch}
        </View>
        {size === 'medium' && masterSwitch}
      </View>
    </View>
  );
}

const TWO_CELL_SIZE = 164;

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TWO_CELL_SIZE + 2 * (SPACING.lg + 1),
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.lg,
  },
  widget: { alignItems: 'center', justifyContent: 'center', maxWidth: 360, borderRadius: RADII.xl },
  small: {
    gap: SPACING.xs,
    width: TWO_CELL_SIZE,
    minHeight: TWO_CELL_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  medium: {
    flexDirection: 'row',
    gap: 14,
    width: '100%',
    minHeight: 84,
    paddingHorizontal: SPACING.lg,
  },
  large: {
    flexDirection: 'row',
    gap: SPACING.xl,
    width: '100%',
    minHeight: TWO_CELL_SIZE,
    paddingLeft: 20,
    paddingRight: SPACING.lg,
  },
  centeredText: { alignItems: 'center', maxWidth: '100%' },
  leadingText: { flex: 1 },
  switch: { justifyContent: 'center', height: 48 },
});

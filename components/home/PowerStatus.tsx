import { millisecondsInMinute } from 'date-fns/constants';
import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { TEXT_STYLES } from '@/constants/design';
import { useAppState } from '@/hooks/useAppState';
import { useHistory } from '@/hooks/useHistory';
import { estimateTimeLeftMs } from '@/lib/battery/estimate';
import { splitMinutes } from '@/lib/format/duration';

/** The estimate is not exact to the minute, so it does not look as if it were. */
const ROUNDING_STEP_MINUTES = 5;

function Headline({ children }: { children: string }): ReactElement {
  return (
    <Text variant="title" color="onHeader">
      {children}
    </Text>
  );
}

function TimeLeft({ batteryPct }: { batteryPct: number }): ReactElement {
  const samples = useHistory('batterySamples');
  const isRecording = useAppState((state) => state.settings.engineEnabled);
  const timeLeftMs = useMemo(
    () => samples && estimateTimeLeftMs(samples, batteryPct),
    [samples, batteryPct],
  );
  if (timeLeftMs === null)
    return <Headline>{isRecording ? 'Estimating…' : 'No estimate'}</Headline>;

  const stepCount = Math.round(timeLeftMs / millisecondsInMinute / ROUNDING_STEP_MINUTES);
  return (
    <Text variant="caption" color="onHeaderSecondary" style={styles.timeLeft}>
      {splitMinutes(stepCount * ROUNDING_STEP_MINUTES).map(({ value, unit }) => (
        <Fragment key={unit}>
          <Text variant="headline" color="onHeader">
            {value}
          </Text>
          {`\u00A0${unit} `}
        </Fragment>
      ))}
      left
    </Text>
  );
}

/** The power source, above the time left or the charging state. */
export function PowerStatus(): ReactElement {
  const snapshot = useAppState((state) => state.snapshot);
  if (!snapshot) return <Headline>Battery unknown</Headline>;

  const { batteryPct, isPluggedIn, isSystemBatterySaverOn } = snapshot;
  const batteryText = isSystemBatterySaverOn ? 'Battery Saver is on' : 'On battery';
  return (
    <View accessible>
      <Text variant="caption" color="onHeaderSecondary">
        {isPluggedIn ? 'Plugged in' : batteryText}
      </Text>
      {isPluggedIn ? (
        <Headline>{batteryPct === 100 ? 'Fully charged' : 'Charging'}</Headline>
      ) : (
        <TimeLeft batteryPct={batteryPct} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeLeft: { lineHeight: TEXT_STYLES.headline.lineHeight },
});

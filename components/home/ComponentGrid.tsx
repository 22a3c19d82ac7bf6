import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPONENT_ICONS, COMPONENT_OFF_ICONS } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { COMPONENT_NAMES } from '@/constants/labels';
import { TIER_NAMES } from '@/constants/tiers';
import { useAppState } from '@/hooks/useAppState';
import { useComponentAvailability } from '@/hooks/useComponentAvailability';
import { useFeatureLock } from '@/hooks/useFeatureLock';
import { COMPONENTS } from '@/types/component';

import { getComponentStatus } from './componentStatus';
import { ComponentTile } from './ComponentTile';

export function ComponentGrid(): ReactElement | null {
  const router = useRouter();
  const engine = useAppState((state) => state.engine);
  const snapshot = useAppState((state) => state.snapshot);
  const availability = useComponentAvailability();
  const brightnessLock = useFeatureLock('brightness');
  if (!engine || !snapshot) return null;

  return (
    <View style={styles.grid}>
      {COMPONENTS.map((component) => {
        const summary = engine.components[component];
        const icons = summary.state === 'off' ? COMPONENT_OFF_ICONS : COMPONENT_ICONS;
        return availability[component] === 'locked' ? (
          <ComponentTile
            key={component}
            name={COMPONENT_NAMES[component]}
            icon={Lock}
            status={{ text: `Needs ${TIER_NAMES[brightnessLock.requiredTier]}`, tone: 'neutral' }}
            onPress={brightnessLock.openUpgrade}
          />
        ) : (
          <ComponentTile
            key={component}
            name={COMPONENT_NAMES[component]}
            icon={icons[component]}
            status={getComponentStatus(component, summary, snapshot, availability[component])}
            onPress={() => router.navigate({ pathname: '/rules', params: { component } })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});

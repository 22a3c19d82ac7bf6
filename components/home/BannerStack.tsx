import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, ErrorState } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { selectActiveProfile } from '@/lib/store/selectors';
import type { Component } from '@/types/component';

import { listHomeBanners } from './homeBanners';

const COLLAPSED_BANNER_COUNT = 2;

/** Shows the most urgent banners, and the others on request. */
export function BannerStack(): ReactElement {
  const router = useRouter();
  const actions = useActions();
  const { system } = useServices();
  const { showToast } = useToast();
  const engine = useAppState((state) => state.engine);
  const snapshot = useAppState((state) => state.snapshot);
  const { rules } = useAppState(selectActiveProfile);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!engine || !snapshot) {
    return (
      <Card>
        <ErrorState
          isCompact
          title="Couldn't read your phone's state"
          message="Nothing is switched until Voltnap can read it."
          onRetry={() => actions.refreshEngine()}
        />
      </Card>
    );
  }

  function openPanel(component: Component): void {
    system.openPanel(component).catch(() => {
      showToast({ kind: 'error', message: "Couldn't open settings. Use Quick Settings instead." });
    });
  }

  const banners = listHomeBanners({
    engine,
    snapshot,
    rules,
    actions,
    openPanel,
    openSwitchingGuide: () => router.navigate('/automatic-switching'),
  });
  const extraCount = banners.length - COLLAPSED_BANNER_COUNT;
  const visibleBanners = isExpanded ? banners : banners.slice(0, COLLAPSED_BANNER_COUNT);

  return (
    <>
      {visibleBanners.map((banner) => (
        <Banner key={banner.title} {...banner} />
      ))}
      {extraCount > 0 && (
        <Button
          variant="ghost"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? 'Show fewer' : `Show ${extraCount} more`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.md },
});

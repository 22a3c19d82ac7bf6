import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useInactiveRuleBanner } from '@/components/status/useInactiveRuleBanner';
import { Banner, EmptyState, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useAppState } from '@/hooks/useAppState';
import { useLocationAccess } from '@/hooks/useLocationAccess';

import { LocationOffBanner } from './LocationOffBanner';
import { PlaceCard } from './PlaceCard';
import { describeOutsideRule } from './placeText';

export function PlaceList(): ReactElement {
  const places = useAppState((state) => state.places);
  const isLocationOff = useAppState((state) => state.engine?.isLocationOff);
  const { isUndetermined, retryGeofences } = useLocationAccess();
  const inactiveBanner = useInactiveRuleBanner('wifi');
  // "Add current place" asks for the permission on first use, so there is nothing to warn about.
  const isFirstUse = places.length === 0 && isUndetermined;
  const isInEffect = places.length > 0 && !isLocationOff && !inactiveBanner;

  return (
    <>
      {isLocationOff && !isFirstUse && (
        <LocationOffBanner
          consequence="WiFi follows your other rules."
          onRetry={() => void retryGeofences()}
        />
      )}
      {inactiveBanner && <Banner {...inactiveBanner} />}
      {places.length === 0 && (
        <EmptyState
          icon={MapPin}
          tone="primary"
          title="No places yet"
          message="Add a place where you use WiFi, such as home. WiFi then comes on there and stays off everywhere else."
        />
      )}
      {isInEffect && (
        <Text variant="caption" color="textSecondary" style={styles.explanation}>
          {describeOutsideRule(places)} Your location stays on this phone.
        </Text>
      )}
      {places.map((place) => (
        <PlaceCard key={place.id} place={place} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
});

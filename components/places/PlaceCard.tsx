import { useRouter } from 'expo-router';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeRow, Card, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useAppState } from '@/hooks/useAppState';
import type { Place } from '@/types/place';

import { PlaceRings } from './PlaceRings';
import { describeNetworks, describePlace } from './placeText';

const INSIDE_LABEL = "You're here";

export function PlaceCard({ place }: { place: Place }): ReactElement {
  const router = useRouter();
  const isInside = useAppState((state) => state.engine?.insidePlaceIds.includes(place.id));
  const description = describePlace(place);
  const networkText = describeNetworks(place.keepEnabledNetworks);
  const actionTone = place.wifiInside === 'on' ? 'primary' : 'neutral';

  return (
    <Card isPadded={false}>
      <ListRow
        aria-label={[place.name, description, isInside && INSIDE_LABEL, networkText]
          .filter(Boolean)
          .join('. ')}
        title={place.name}
        subtitle={description}
        leading={
          <PlaceRings radiusM={place.radiusM} tone={isInside ? 'success' : actionTone} size={60} />
        }
        onPress={() => router.navigate({ pathname: '/place', params: { id: place.id } })}
        style={styles.row}
      >
        {isInside || networkText ? (
          <View style={styles.badges}>
            <BadgeRow>
              {isInside && <Badge label={INSIDE_LABEL} tone="success" />}
              {networkText ? <Badge label={networkText} icon={Wifi} /> : null}
            </BadgeRow>
          </View>
        ) : null}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg },
  badges: { marginTop: SPACING.sm },
});

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import type { ColorName } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import type { Place } from '@/types/place';

import { PlaceRings } from './PlaceRings';

interface PlaceSummaryProps {
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  rule: Pick<Place, 'radiusM' | 'wifiInside'>;
  isLocating?: boolean;
}

/** The card at the top of the form, whose rings follow the edited `rule`. */
export function PlaceSummary({
  title,
  subtitle,
  subtitleColor,
  rule,
  isLocating = false,
}: PlaceSummaryProps): ReactElement {
  const { colors } = useTheme();
  const tone = rule.wifiInside === 'on' && !isLocating ? 'primary' : 'neutral';
  return (
    <Card aria-live="polite" isPadded={false}>
      <ListRow
        title={title}
        subtitle={subtitle}
        subtitleColor={subtitleColor}
        leading={<PlaceRings radiusM={rule.radiusM} tone={tone} size={60} />}
        trailing={isLocating && <ActivityIndicator aria-hidden color={colors.primary} />}
      />
    </Card>
  );
}

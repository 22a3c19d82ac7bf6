import type { UseQueryResult } from '@tanstack/react-query';
import { TimeoutError } from 'es-toolkit/error';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { LocationFix, Place } from '@/types/place';

import { LocationOffBanner } from './LocationOffBanner';
import { PlaceSummary } from './PlaceSummary';
import { formatDistance } from './placeText';

interface FixStatusProps {
  fixQuery: UseQueryResult<LocationFix>;
  rule: Pick<Place, 'radiusM' | 'wifiInside'>;
}

/** Shows how far a new place is with its position: locating, failed, too rough or found. */
export function FixStatus({ fixQuery, rule }: FixStatusProps): ReactElement {
  const { data: fix, error, isFetching } = fixQuery;
  const locateAgain = (): void => void fixQuery.refetch();

  if (isFetching) {
    return (
      <PlaceSummary title="Locating…" subtitle="Name it while you wait" rule={rule} isLocating />
    );
  }
  if (!fix && error instanceof TimeoutError) {
    return (
      <Banner
        tone="danger"
        icon={LocateOff}
        title="Couldn't find where you are"
        message="Move near a window or step outside."
        action={{ label: 'Try again', onPress: locateAgain }}
      />
    );
  }
  if (!fix) {
    return <LocationOffBanner consequence="This place can't be saved yet." onRetry={locateAgain} />;
  }

  const accuracyText = formatDistance(fix.accuracyM);
  if (fix.accuracyM > rule.radiusM) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={`Only accurate to ${accuracyText}`}
        message="That's more than the radius, so WiFi may switch in the wrong spot. Widen the radius, or locate again."
        action={{ label: 'Locate again', onPress: locateAgain }}
      />
    );
  }
  return (
    <PlaceSummary title="Where you are now" subtitle={`Accurate to ${accuracyText}`} rule={rule} />
  );
}

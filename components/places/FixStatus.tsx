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

/** Shows the state of the request for a new place's fix: pending, failed or resolved. */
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

  const isAccurate = fix.accuracyM <= rule.radiusM;
  return (
    <PlaceSummary
      title="Where you are now"
      subtitle={`${isAccurate ? 'Accurate' : 'Only accurate'} to ${formatDistance(fix.accuracyM)}`}
      subtitleColor={isAccurate ? 'textSecondary' : 'warning'}
      rule={rule}
    />
  );
}

/** Stands below the radius slider, so that appearing does not move the slider during a drag. */
export function AccuracyWarning({ fixQuery, rule }: FixStatusProps): ReactElement | null {
  const { data: fix, isFetching } = fixQuery;
  if (!fix || isFetching || fix.accuracyM <= rule.radiusM) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title="This spot may be wrong"
      message={`Your position could be ${formatDistance(fix.accuracyM)} out. Widen the radius, or locate again.`}
      action={{ label: 'Locate again', onPress: () => void fixQuery.refetch() }}
    />
  );
}

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useLocationAccess, type LocationPermission } from '@/hooks/useLocationAccess';

import { LocationReasonSheet } from './LocationReasonSheet';

const MISSING_PERMISSION_TEXT: Record<LocationPermission, string> = {
  location: "Voltnap isn't allowed to use your location.",
  backgroundLocation: "Voltnap can't use your location while it's closed.",
};

interface LocationOffBannerProps {
  /** Says what does not work as a result. */
  consequence: string;
  onRetry: () => void;
}

/** Offers the missing permission or, with both granted, the location settings and a retry. */
export function LocationOffBanner({ consequence, onRetry }: LocationOffBannerProps): ReactElement {
  const { missingPermission, openLocationSettings } = useLocationAccess();
  const [isReasonVisible, setIsReasonVisible] = useState(false);
  const remedy = missingPermission
    ? {
        message: `${MISSING_PERMISSION_TEXT[missingPermission]} ${consequence}`,
        action: { label: 'Allow location', onPress: () => setIsReasonVisible(true) },
      }
    : {
        message: `Location is switched off or isn't answering. ${consequence}`,
        action: { label: 'Open settings', onPress: openLocationSettings },
        secondaryAction: { label: 'Try again', onPress: onRetry },
      };

  return (
    <>
      <Banner tone="warning" icon={MapPinOff} title="Location off" {...remedy} />
      <LocationReasonSheet isVisible={isReasonVisible} onClose={() => setIsReasonVisible(false)} />
    </>
  );
}

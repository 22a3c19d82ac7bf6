import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';

import { FEATURE_TIERS, type PaidFeature } from '@/constants/tiers';

interface FeatureDetails {
  name: string;
  benefit: string;
  icon: LucideIcon;
  /** Set for a feature that has a screen of its own. */
  pathname?: string;
}

export const FEATURE_DETAILS: Record<PaidFeature, FeatureDetails> = {
  places: {
    name: 'Places',
    benefit: 'WiFi on only where you use it',
    icon: MapPin,
    pathname: '/places',
  },
  brightness: { name: 'Smart brightness', benefit: 'Dims by battery level or by time', icon: Sun },
  appControls: {
    name: 'App Controls',
    benefit: 'Rules per app, with training',
    icon: LayoutGrid,
    pathname: '/apps',
  },
  bluetoothAutoOff: {
    name: 'Bluetooth auto-off',
    benefit: 'Off when idle, then reconnects',
    icon: Bluetooth,
  },
};

export const PAID_FEATURES = Object.keys(FEATURE_TIERS) as PaidFeature[];

/** Returns undefined for a route parameter that names no feature. */
export function parseFeature(parameter: unknown): PaidFeature | undefined {
  return PAID_FEATURES.find((feature) => feature === parameter);
}

import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Hand from 'lucide-react-native/icons/hand';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { PERMISSION_DETAILS } from '@/components/permissions/permissionDetails';
import { COMPONENT_ICONS } from '@/components/ui';
import { FEATURE_TIERS, isFeatureUnlocked, TIER_NAMES } from '@/constants/tiers';
import type { PermissionName } from '@/services/PermissionService';
import type { Tier } from '@/types/settings';

export interface OnboardingCard {
  /** Null on the introduction. */
  permissionName: PermissionName | null;
  title: string;
  message: string;
  /** Null shows the app's logo. */
  centerIcon: LucideIcon | null;
  /** Clockwise from the top left. */
  outerIcons: [LucideIcon, LucideIcon, LucideIcon, LucideIcon];
}

const { wifi, mobileData, brightness, bluetooth } = COMPONENT_ICONS;

const CARDS: OnboardingCard[] = [
  {
    permissionName: null,
    title: 'Your phone rests\nwhen you do',
    message:
      "Voltnap switches off what you aren't using and brings it back when you pick up your phone. Change something yourself, and your choice wins.",
    centerIcon: null,
    outerIcons: [wifi, mobileData, brightness, bluetooth],
  },
  {
    permissionName: 'notifications',
    title: 'Know when it\nneeds you',
    message:
      'Voltnap tells you when a switch needs your tap, or when a low battery has taken you offline.',
    centerIcon: PERMISSION_DETAILS.notifications.icon,
    outerIcons: [Hand, BatteryLow, wifi, mobileData],
  },
  {
    permissionName: 'usageAccess',
    title: 'Stay online for\nthe right apps',
    message: `App Controls, part of ${TIER_NAMES[FEATURE_TIERS.appControls]}, needs to know which app is open. Voltnap never sees what is in it.`,
    centerIcon: PERMISSION_DETAILS.usageAccess.icon,
    outerIcons: [MessageCircle, MapIcon, Music, Mail],
  },
  {
    permissionName: 'writeSettings',
    title: 'Dim the screen\nwhen it counts',
    message: `Smart brightness, part of ${TIER_NAMES[FEATURE_TIERS.brightness]}, dims the screen at night or on a low battery, then puts it back.`,
    centerIcon: PERMISSION_DETAILS.writeSettings.icon,
    outerIcons: [Moon, BatteryLow, Clock, Hand],
  },
  {
    permissionName: 'backgroundLocation',
    title: 'WiFi only where\nyou use it',
    message:
      'Places uses your location to switch WiFi, even while Voltnap is closed. Android asks twice: choose "Allow all the time". Your places stay on this phone.',
    centerIcon: PERMISSION_DETAILS.location.icon,
    outerIcons: [House, Briefcase, wifi, Coffee],
  },
  {
    permissionName: 'batteryExemption',
    title: 'Let it run by itself',
    message: 'Exempt Voltnap from battery optimisation, or Android may pause it and delay syncs.',
    centerIcon: PERMISSION_DETAILS.batteryExemption.icon,
    outerIcons: [RefreshCw, Moon, mobileData, Clock],
  },
];

/** Location is asked for only where `tier` unlocks Places. Otherwise Places asks on first use. */
export function listOnboardingCards(tier: Tier): OnboardingCard[] {
  return CARDS.filter(
    (card) => card.permissionName !== 'backgroundLocation' || isFeatureUnlocked(tier, 'places'),
  );
}

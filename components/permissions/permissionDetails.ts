import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';

import { COMPONENT_ICONS } from '@/components/ui';
import type { PermissionName } from '@/services/PermissionService';

export interface PermissionDetails {
  /** Close to Android's own name for it, so that the user recognises the system screen. */
  title: string;
  icon: LucideIcon;
  purpose: string;
  /** The features that are unavailable without the permission, as written inside a sentence. */
  dependentFeatures: string[];
}

export const PERMISSION_DETAILS: Record<PermissionName, PermissionDetails> = {
  batteryExemption: {
    title: 'Run in background',
    icon: BatteryCharging,
    purpose: "Exempts Voltnap from Android's battery optimisation, so that syncs start on time.",
    dependentFeatures: ['on-time syncs', 'restarting by itself'],
  },
  notifications: {
    title: 'Notifications',
    icon: Bell,
    purpose: 'Tells you when a switch needs your tap, and asks the training question.',
    dependentFeatures: ['alerts', 'training prompts'],
  },
  bluetooth: {
    title: 'Nearby devices',
    icon: COMPONENT_ICONS.bluetooth,
    purpose: 'Lets Voltnap switch Bluetooth, and leave it on while a device is connected.',
    dependentFeatures: ['Bluetooth rules', 'auto-off', 'reconnect'],
  },
  writeSettings: {
    title: 'Modify system settings',
    icon: COMPONENT_ICONS.brightness,
    purpose: 'Lets smart brightness dim the screen and put it back.',
    dependentFeatures: ['smart brightness'],
  },
  usageAccess: {
    title: 'Usage access',
    icon: LayoutGrid,
    purpose: 'Tells App Controls which app is open, never what is in it.',
    dependentFeatures: ['App Controls', 'training'],
  },
  location: {
    title: 'Precise location',
    icon: MapPin,
    purpose: 'Lets Places save where you are, and read the name of your WiFi network.',
    dependentFeatures: ['Places', 'network names'],
  },
  backgroundLocation: {
    title: 'Location all the time',
    icon: LocateFixed,
    purpose: 'Lets Places notice that you arrive or leave while Voltnap is closed.',
    dependentFeatures: ['WiFi by place'],
  },
};

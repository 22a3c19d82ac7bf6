import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Cpu from 'lucide-react-native/icons/cpu';
import Feather from 'lucide-react-native/icons/feather';
import Leaf from 'lucide-react-native/icons/leaf';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Component } from '@/types/component';
import type { ProfileId } from '@/types/profile';

export const COMPONENT_ICONS: Record<Component, LucideIcon> = {
  mobileData: ArrowDownUp,
  wifi: Wifi,
  network2g3g: RadioTower,
  bluetooth: Bluetooth,
  cpu: Cpu,
  brightness: Sun,
};

export const COMPONENT_OFF_ICONS: Record<Component, LucideIcon> = {
  ...COMPONENT_ICONS,
  wifi: WifiOff,
  bluetooth: BluetoothOff,
};

export const PROFILE_ICONS: Record<ProfileId, LucideIcon> = {
  default: Feather,
  balanced: Scale,
  aggressive: Leaf,
  extreme: BatteryWarning,
  custom: SlidersHorizontal,
};

import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { PaidFeature } from '@/constants/tiers';

export interface DrawerDestination {
  label: string;
  icon: LucideIcon;
  pathname: string;
  /** While this feature is locked, the item opens Upgrade. */
  feature?: PaidFeature;
}

export const DRAWER_GROUPS: { title: string; destinations: DrawerDestination[] }[] = [
  {
    title: 'Overview',
    destinations: [
      { label: 'Home', icon: House, pathname: '/' },
      { label: 'Log', icon: ScrollText, pathname: '/log' },
    ],
  },
  {
    title: 'Automation',
    destinations: [
      { label: 'Profiles', icon: SlidersHorizontal, pathname: '/profiles' },
      { label: 'Schedules', icon: CalendarClock, pathname: '/schedules' },
      { label: 'Places', icon: MapPin, pathname: '/places', feature: 'places' },
      { label: 'App Controls', icon: LayoutGrid, pathname: '/apps', feature: 'appControls' },
      { label: 'Extras', icon: Sparkles, pathname: '/extras' },
    ],
  },
  {
    title: 'Set-up',
    destinations: [
      { label: 'Widget', icon: LayoutDashboard, pathname: '/widget' },
      { label: 'Permissions', icon: ShieldCheck, pathname: '/permissions' },
      { label: 'Upgrade', icon: Gem, pathname: '/upgrade' },
    ],
  },
];

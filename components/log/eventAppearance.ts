import type { LucideIcon } from 'lucide-react-native';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import Download from 'lucide-react-native/icons/download';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Router from 'lucide-react-native/icons/router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { COMPONENT_ICONS, COMPONENT_OFF_ICONS } from '@/components/ui';
import type { Tone } from '@/constants/design';
import type { LogAction, LogEvent, Reason } from '@/types/log';

const REASON_ICONS: Partial<Record<Reason, LucideIcon>> = {
  manual: Hand,
  'needs user': ShieldAlert,
  charging: PlugZap,
  'place enter': MapPin,
  'place exit': MapPin,
  night: Moon,
  'sync window': RefreshCw,
  call: PhoneCall,
  hotspot: Router,
  'device connected': BluetoothConnected,
  audio: Music,
  transfer: Download,
};

const ACTION_TONES: Record<LogAction, Tone> = {
  on: 'primary',
  sync: 'primary',
  restored: 'primary',
  off: 'success',
  lowered: 'success',
  skipped: 'warning',
};

export function getEventIcon({ component, action, reason }: LogEvent): LucideIcon {
  const componentIcons = action === 'off' ? COMPONENT_OFF_ICONS : COMPONENT_ICONS;
  return REASON_ICONS[reason] ?? componentIcons[component];
}

export function getEventTone({ action, reason }: LogEvent): Tone {
  return reason === 'manual' ? 'manual' : ACTION_TONES[action];
}

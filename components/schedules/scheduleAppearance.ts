import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '@/constants/design';
import type { Schedule } from '@/types/schedule';

export const SCHEDULE_APPEARANCES: Record<Schedule['type'], { icon: LucideIcon; tone: Tone }> = {
  interval: { icon: RefreshCw, tone: 'primary' },
  night: { icon: Moon, tone: 'success' },
  peak: { icon: Zap, tone: 'warning' },
};

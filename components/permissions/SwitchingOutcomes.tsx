import Bell from 'lucide-react-native/icons/bell';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { COMPONENT_ICONS, ListCard, ListRow, SectionHeading } from '@/components/ui';
import { COMPONENT_NAMES } from '@/constants/labels';
import { useAppState } from '@/hooks/useAppState';
import { COMPONENTS } from '@/types/component';
import type { DeviceCapability } from '@/types/device';

/** Brightness depends on a permission, not on Shizuku or root. */
const PRIVILEGED_COMPONENTS = COMPONENTS.filter((component) => component !== 'brightness');

function describeCapability({ supported, needsPanel }: DeviceCapability): string {
  if (!supported) return 'Unavailable';
  return needsPanel ? 'Needs your tap' : 'Automatic';
}

/** What Voltnap can switch on this phone now. */
export function CapabilitySection(): ReactElement | null {
  const engine = useAppState((state) => state.engine);
  if (!engine) return null;
  return (
    <>
      <SectionHeading title="On this phone" />
      <ListCard>
        {PRIVILEGED_COMPONENTS.map((component) => {
          const { capability } = engine.components[component];
          return (
            <ListRow
              key={component}
              icon={COMPONENT_ICONS[component]}
              tone={capability.needsPanel ? 'warning' : 'success'}
              title={COMPONENT_NAMES[component]}
              value={describeCapability(capability)}
              isDisabled={!capability.supported}
            />
          );
        })}
      </ListCard>
    </>
  );
}

/** What Voltnap does when it has neither Shizuku nor root. */
export function FallbackSection(): ReactElement {
  return (
    <>
      <SectionHeading title="Without either" />
      <ListCard>
        <ListRow
          icon={Bell}
          title="Voltnap asks, you tap"
          subtitle="When a rule applies, a notification opens the right switch."
        />
        <ListRow
          icon={Gauge}
          title="Much still works"
          subtitle="Brightness, the widget, the log and the battery estimate need neither."
        />
        <ListRow
          icon={CircleSlash}
          tone="neutral"
          title="Unavailable"
          subtitle="Timed syncs, 2G/3G and the CPU cap."
        />
      </ListCard>
    </>
  );
}

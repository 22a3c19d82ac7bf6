import type { WidgetSize } from '@/types/widget';

/** `label` is the name in the launcher's widget picker. `cells` is the width by the height. */
export const WIDGET_SIZES: Record<WidgetSize, { label: string; cells: string }> = {
  small: { label: 'Small', cells: '2 × 2' },
  medium: { label: 'Medium', cells: '4 × 1' },
  large: { label: 'Large', cells: '4 × 2' },
};

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A view whose changes TalkBack announces. Android would flatten a View with `aria-live` alone. */
export function LiveRegion(props: ViewProps): ReactElement {
  return <View {...props} aria-live="polite" collapsable={false} />;
}

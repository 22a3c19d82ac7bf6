import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

/**
 * Mounts `children` only while the screen is focused. Wrap a FlashList in it: on a hidden screen its
 * rows can measure 0, and it then mounts all of them.
 */
export function WhileFocused({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() ? children : null;
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Blocks touches on its parent just after the screen gains focus. Footers share one position, so a
 * double tap on "Add schedule" would otherwise press the form's "Save".
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocking(true);
      };
    }, []),
  );

  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

/** Replaces the navigator after a render error, so it uses neither navigation nor the store. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="auto" />
      <ErrorState
        title="Something went wrong"
        message="This screen stopped working. Your profile and rules are unchanged."
        onRetry={retry}
      />
      <Text selectable variant="meta" color="textSecondary" isCentered style={styles.details}>
        {error.message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  details: { padding: SPACING.xl },
});

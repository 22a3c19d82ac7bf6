import { useRouter } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { usePrivilegeStatus } from '@/hooks/usePrivilegeStatus';

import { summarizePrivilege } from './privilegeSummary';

/** The state of Shizuku or root, and the way to their guide. */
export function SwitchingCard(): ReactElement {
  const router = useRouter();
  const { status } = usePrivilegeStatus();
  const summary = status && summarizePrivilege(status);
  const openGuide = (): void => router.navigate('/automatic-switching');

  if (!summary || summary.isReady) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon={ShieldCheck}
          tone={summary ? 'success' : 'neutral'}
          title="Automatic switching"
          subtitle={summary?.statusText ?? 'With Shizuku or root'}
          onPress={openGuide}
        />
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <ListRow
        icon={ShieldAlert}
        tone="warning"
        title="Automatic switching"
        subtitle={summary.statusText}
        subtitleColor="warning"
      />
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary">
          Android keeps its connection switches to itself, so Voltnap has to ask for your tap. The
          free Shizuku app or root lets it switch alone.
        </Text>
        <Button
          label={status.shizuku === 'notInstalled' ? 'Set it up' : 'Continue'}
          onPress={openGuide}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

import Check from 'lucide-react-native/icons/check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, LiveRegion, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { PrivilegeStatus } from '@/services/PermissionService';

import { summarizePrivilege } from './privilegeSummary';

export function SwitchingHero({ status }: { status: PrivilegeStatus }): ReactElement {
  const { isReady, statusText } = summarizePrivilege(status);
  const statusColor = isReady ? 'onHeaderSuccess' : 'onHeaderWarning';
  return (
    <View style={styles.hero}>
      <Text role="heading" variant="headline" color="onHeader" maxFontSizeMultiplier={1.5}>
        {isReady ? "You're all set" : 'Save without a tap'}
      </Text>
      <Text variant="caption" color="onHeaderSecondary">
        {isReady
          ? 'Voltnap follows your rules without asking for a tap.'
          : "Android doesn't let ordinary apps switch your connections. A few steps lift that for Voltnap."}
      </Text>
      <LiveRegion style={styles.status}>
        <Icon icon={isReady ? Check : ShieldAlert} color={statusColor} size="sm" />
        <Text variant="label" color={statusColor} style={styles.statusText}>
          {statusText}
        </Text>
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.sm },
  statusText: { flexShrink: 1 },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Switch, Text, Touchable } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import type { InstalledApp } from '@/types/appRule';

import { AppIcon } from './AppIcon';
import { APP_MODE_DETAILS, selectAppMode } from './appModes';

interface AppRowProps {
  app: InstalledApp;
  isFirst: boolean;
  isLast: boolean;
  onOpenModes: (app: InstalledApp) => void;
}

/** Draws its slice of the list's card, because a recycled list has no view around its rows. */
export const AppRow = memo(function AppRow({
  app,
  isFirst,
  isLast,
  onOpenModes,
}: AppRowProps): ReactElement {
  const { colors } = useTheme();
  const actions = useActions();
  const { showToast, hideToast } = useToast();
  const mode = useAppState((state) => selectAppMode(state, app.packageId));
  const { name: modeName, tone } = APP_MODE_DETAILS[mode];

  function setAllowed(isAllowed: boolean): void {
    void actions.setAppMode(app, isAllowed ? 'allow' : 'block');
    if (isAllowed) return hideToast();
    showToast({
      kind: 'info',
      message: `Your phone goes offline while ${app.label} is open`,
      action: { label: 'Reset', onPress: () => void actions.setAppMode(app, 'ask') },
    });
  }

  return (
    <View
      role="listitem"
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <Touchable
        aria-label={`${app.label}: ${modeName}`}
        accessibilityHint="Opens the choices for this app"
        onPress={() => onOpenModes(app)}
        style={styles.details}
      >
        <AppIcon app={app} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {app.label}
          </Text>
          <View style={styles.modeLine}>
            <Text variant="caption" color={tone} style={styles.modeName}>
              {modeName}
            </Text>
            <Icon icon={ChevronDown} color={tone} size="xs" />
          </View>
        </View>
      </Touchable>
      {/* The key keeps a recycled row from animating the previous app's value. */}
      <Switch
        key={app.packageId}
        label={`Allow connectivity for ${app.label}`}
        value={mode === 'allow'}
        onValueChange={setAllowed}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingRight: SPACING.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  firstRow: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
  modeLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  modeName: { flexShrink: 1 },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, COMPONENT_ICONS, Icon, IconTile, Switch, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { COMPONENT_NAMES } from '@/constants/labels';
import { useAppState } from '@/hooks/useAppState';
import { useFontScale } from '@/hooks/useFontScale';
import { getLinkedSchedules } from '@/lib/store/selectors';
import type { Component } from '@/types/component';

import type { RuleFormValues } from './ruleForm';
import { NeedsUserNotice, NetworkRiskNotice } from './RuleNotices';
import { RuleSettings } from './RuleSettings';
import { describeDisabledRule, summarizeRule } from './ruleText';

/** Larger text needs the width of the tile. */
const MAX_ICON_TILE_FONT_SCALE = 1.5;

interface RuleSectionProps {
  component: Component;
  isExpanded: boolean;
  onToggleExpanded: () => void;
  onEnable: () => void;
}

export function RuleSection({
  component,
  isExpanded,
  onToggleExpanded,
  onEnable,
}: RuleSectionProps): ReactElement {
  const { control, setValue } = useFormContext<RuleFormValues>();
  const rule = useWatch({ control, name: component });
  const userSchedules = useAppState((state) => state.schedules);
  const linkedSchedules = getLinkedSchedules(rule, userSchedules);
  const hasIconTile = useFontScale() <= MAX_ICON_TILE_FONT_SCALE;
  const name = COMPONENT_NAMES[component];
  const summary = summarizeRule(rule, linkedSchedules);

  function setEnabled(isEnabled: boolean): void {
    setValue(`${component}.enabled`, isEnabled);
    if (isEnabled) onEnable();
  }

  return (
    <Card isPadded={false} role="group" aria-label={name}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${name}. ${summary}`}
          aria-expanded={isExpanded}
          onPress={onToggleExpanded}
          style={styles.disclosure}
        >
          {hasIconTile && (
            <IconTile
              icon={COMPONENT_ICONS[component]}
              tone={rule.enabled ? 'primary' : 'neutral'}
            />
          )}
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <Text variant="bodyStrong" style={styles.title}>
                {name}
              </Text>
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} size="sm" />
            </View>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
        </Touchable>
        <Switch label={`${name} rule`} value={rule.enabled} onValueChange={setEnabled} />
      </View>
      {isExpanded && (
        <View style={styles.body}>
          {!rule.enabled && (
            <Text variant="caption" color="textSecondary">
              {describeDisabledRule(component)}
            </Text>
          )}
          {component === 'network2g3g' && <NetworkRiskNotice />}
          {rule.enabled && <NeedsUserNotice component={component} />}
          {rule.enabled && <RuleSettings rule={rule} linkedSchedules={linkedSchedules} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  disclosure: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

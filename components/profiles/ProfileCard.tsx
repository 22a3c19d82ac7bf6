import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  BadgeRow,
  Card,
  Icon,
  IconTile,
  PROFILE_ICONS,
  Text,
  Touchable,
  type TouchableProps,
} from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { Profile } from '@/types/profile';

import { SavingMeter } from './SavingMeter';

interface ProfileCardProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  profile: Profile;
  description: string;
  facts: string[];
  isActive: boolean;
  /** Ranks a preset. Without it, a chevron shows that the card opens a screen. */
  savingLevel?: number;
  onPress: () => void;
  /** A second target, in the bottom corner. */
  secondaryAction?: { label: string; 'aria-label': string; onPress: () => void };
}

export function ProfileCard({
  profile,
  description,
  facts,
  isActive,
  savingLevel,
  secondaryAction,
  ...touchableProps
}: ProfileCardProps): ReactElement {
  return (
    <Card isPadded={false} isSelected={isActive}>
      <Touchable {...touchableProps} style={styles.content}>
        <View style={styles.heading}>
          <IconTile icon={PROFILE_ICONS[profile.id]} tone={isActive ? 'primary' : 'neutral'} />
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <Text variant="bodyStrong">{profile.name}</Text>
              {isActive && <Badge label="Active" tone="primary" icon={Check} />}
              {savingLevel !== undefined && <SavingMeter level={savingLevel} />}
            </View>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
          {savingLevel === undefined && <Icon icon={ChevronRight} />}
        </View>
        {facts.length > 0 && (
          <View style={secondaryAction && styles.besideAction}>
            <BadgeRow>
              {facts.map((fact) => (
                <Badge key={fact} label={fact} />
              ))}
            </BadgeRow>
          </View>
        )}
      </Touchable>
      {secondaryAction && (
        <Touchable
          aria-label={secondaryAction['aria-label']}
          onPress={secondaryAction.onPress}
          style={styles.action}
        >
          <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
            {secondaryAction.label}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: 22,
  },
  besideAction: { paddingRight: 54 },
  action: {
    position: 'absolute',
    right: 0,
    bottom: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

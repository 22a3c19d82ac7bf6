import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  /** `circle` fits one or two characters, such as a day's initial. */
  shape?: 'pill' | 'circle';
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  shape = 'pill',
  'aria-label': accessibleLabel = label,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          styles[shape],
          isSelected
            ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
            : { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        {icon && <Icon icon={icon} color={contentColor} size="sm" />}
        <Text
          variant="label"
          weight={isSelected ? 'bold' : 'medium'}
          color={contentColor}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChipGroupProps {
  /** Names the group for TalkBack. */
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  pill: { minHeight: 36, paddingHorizontal: SPACING.lg },
  circle: { minWidth: 38, minHeight: 38 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

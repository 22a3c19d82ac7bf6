import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, type ColorName, type Tone } from '@/constants/design';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'style'
  | 'testID'
> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  /** Stands in place of the icon tile. */
  leading?: ReactNode;
  /** The current setting, at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Stands below the subtitle, for example badges. */
  children?: ReactNode;
  /** `plain` is a setting inside a padded card: regular weight, and no side padding. */
  variant?: 'default' | 'plain';
  onPress?: () => void;
  /** Greys the row out while its text stays readable, and ignores presses. */
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
  variant = 'default',
  onPress,
  isDisabled = false,
  style,
  ...containerProps
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && !trailing && !isDisabled;
  const rowStyle = [styles.row, styles[variant], isDisabled && styles.disabled, style];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text
            variant={variant === 'plain' ? 'body' : 'bodyStrong'}
            color={isDisabled ? 'textSecondary' : 'text'}
            style={styles.shrinkable}
          >
            {title}
          </Text>
          {value ? (
            <Text variant="caption" color="textSecondary" style={styles.shrinkable}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </>
  );

  return onPress ? (
    <Touchable
      {...containerProps}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  default: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  plain: { paddingVertical: SPACING.xs },
  disabled: { opacity: 1 },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinkable: { flexShrink: 1 },
});

import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/design';
import { VisibleToastContext, type Toast } from '@/contexts/ToastContext';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';

import { Button } from './Button';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

const KIND_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'primary' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

const ENTERING_ANIMATION = FadeInDown.duration(ANIMATION_DURATION_MS);

function ToastCard({ message, kind = 'success', action }: Toast): ReactElement {
  const { colors } = useTheme();
  const { hideToast } = useToast();
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      role="alert"
      style={[
        styles.toast,
        {
          backgroundColor: colors.raised,
          borderColor: colors.borderStrong,
          boxShadow: `0 6px 20px ${colors.shadow}`,
          pointerEvents: action ? 'auto' : 'none',
        },
      ]}
    >
      <Icon {...KIND_ICONS[kind]} />
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

/** Shows the toast at the bottom of its parent while the screen is focused. Screen includes one. */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }): ReactElement {
  const toast = use(VisibleToastContext);
  const isFocused = useIsFocused();
  return (
    <LiveRegion style={[styles.host, { bottom: bottomInset + SPACING.lg }]}>
      {isFocused && toast && <ToastCard key={toast.message} {...toast} />}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.lg,
  },
  message: { flex: 1, padding: SPACING.md },
});

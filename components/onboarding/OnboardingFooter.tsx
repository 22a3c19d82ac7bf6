import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import type { OnboardingFlow } from './useOnboardingFlow';

interface FooterButtons {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

function getFooterButtons(flow: OnboardingFlow): FooterButtons {
  const next = { label: flow.isLastCard ? 'Get started' : 'Continue', onPress: flow.showNextCard };
  const request = { onPress: flow.requestCardPermission, isLoading: flow.isRequesting };
  switch (flow.getCardStatus(flow.cardIndex)) {
    case null:
      // The last card covers what automatic saving depends on, so skipping ends there.
      return {
        primary: next,
        secondary: { label: 'Skip', onPress: () => flow.showCard(flow.cards.length - 1) },
      };
    case 'granted':
      return { primary: next };
    case 'denied':
      return { primary: next, secondary: { label: 'Try again', ...request } };
    case 'undetermined':
    case 'skipped':
      return {
        primary: { label: 'Allow', ...request },
        secondary: { label: 'Skip', onPress: flow.showNextCard },
      };
  }
}

export function OnboardingFooter({ flow }: { flow: OnboardingFlow }): ReactElement {
  const { colors } = useTheme();
  const { primary, secondary } = getFooterButtons(flow);
  return (
    <View style={styles.footer}>
      <View
        accessible
        role="progressbar"
        aria-live="polite"
        aria-label={`Step ${flow.cardIndex + 1} of ${flow.cards.length}`}
        style={styles.dots}
      >
        {flow.cards.map((card, index) => (
          <View
            key={card.title}
            style={[
              styles.dot,
              index === flow.cardIndex
                ? [styles.currentDot, { backgroundColor: colors.primary }]
                : { backgroundColor: colors.borderStrong },
            ]}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        {secondary && <Button {...secondary} variant="secondary" style={styles.secondary} />}
        <Button {...primary} style={styles.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
  currentDot: { width: 22 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // The secondary button keeps its own width beside the primary one, and fills a row of its own.
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 100 },
});

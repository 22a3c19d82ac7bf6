import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { usePrivilegeStatus } from '@/hooks/usePrivilegeStatus';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import type { ShizukuStep, StepAction } from './shizukuSteps';

interface StepDetailsProps {
  step: ShizukuStep;
  /** Gives the step's buttons the screen's primary look. */
  isPrimary: boolean;
}

/** The instructions of a Shizuku step, and the buttons that open what they name. */
export function StepDetails({ step, isPrimary }: StepDetailsProps): ReactElement {
  const { permissions } = useServices();
  const { requestPrivilege, requestedSource } = usePrivilegeStatus();
  const { showToast } = useToast();

  async function runAction({ target }: StepAction): Promise<void> {
    if (target === 'request') {
      const newStatus = await requestPrivilege('shizuku');
      if (newStatus?.shizuku === 'notAuthorized') {
        showToast({ kind: 'info', message: "Shizuku hasn't allowed Voltnap yet." });
      }
    } else {
      await permissions
        .openSystemScreen(target)
        .catch(() => showToast({ kind: 'error', message: "Couldn't open that. Try again." }));
    }
  }

  return (
    <>
      {step.instructions.map((instruction) => (
        <View key={instruction} style={styles.instruction}>
          {step.instructions.length > 1 && (
            <Text aria-hidden variant="label" color="primary">
              •
            </Text>
          )}
          <Text variant="caption" color="textSecondary" style={styles.instructionText}>
            {instruction}
          </Text>
        </View>
      ))}
      <View style={styles.buttons}>
        {step.actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant={isPrimary ? 'primary' : 'soft'}
            isLoading={requestedSource === 'shizuku'}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', gap: SPACING.sm },
  instructionText: { flex: 1 },
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
});

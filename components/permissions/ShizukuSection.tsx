import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Card, SectionHeading, Text } from '@/components/ui';
import { usePrivilegeStatus } from '@/hooks/usePrivilegeStatus';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { PrivilegeStatus } from '@/services/PermissionService';

import { NumberedStep } from './NumberedStep';
import { getStepState, listShizukuSteps, type StepAction } from './shizukuSteps';

export function ShizukuSection({ status }: { status: PrivilegeStatus }): ReactElement {
  const { permissions } = useServices();
  const { requestPrivilege, requestedSource } = usePrivilegeStatus();
  const { showToast } = useToast();
  const steps = listShizukuSteps(status.hasWirelessDebugging);
  const lastCurrentStep = steps.findLast((step) => step.status === status.shizuku);
  const isStopped = status.shizuku === 'notRunning';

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
      <SectionHeading title="With Shizuku" />
      {isStopped && (
        <Banner
          icon={RotateCw}
          title="Done this before?"
          message="Shizuku stops whenever the phone restarts. To start it again, go straight to step 4."
        />
      )}
      <Card>
        <View>
          {steps.map((step, index) => {
            const state = getStepState(step, status.shizuku);
            return (
              <NumberedStep
                key={step.title}
                stepNumber={index + 1}
                title={step.title}
                state={state}
                isLast={index === steps.length - 1}
              >
                {state === 'current' && (
                  <>
                    {step.instructions.map((instruction) => (
                      <Text key={instruction} variant="caption" color="textSecondary">
                        {instruction}
                      </Text>
                    ))}
                    <Button
                      label={step.action.label}
                      variant={step === lastCurrentStep ? 'primary' : 'soft'}
                      isLoading={requestedSource === 'shizuku'}
                      onPress={() => runAction(step.action)}
                    />
                  </>
                )}
              </NumberedStep>
            );
          })}
        </View>
      </Card>
      {!isStopped && (
        <Banner
          tone="neutral"
          icon={RotateCw}
          title="After the phone restarts"
          message={`Shizuku has to be started again${status.hasWirelessDebugging ? '' : ' from the computer'}. Until then, Voltnap asks for your tap.`}
        />
      )}
    </>
  );
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Card, SectionHeading } from '@/components/ui';
import type { PrivilegeStatus } from '@/services/PermissionService';

import { NumberedStep } from './NumberedStep';
import { getStepState, listShizukuSteps } from './shizukuSteps';
import { StepDetails } from './StepDetails';

export function ShizukuSection({ status }: { status: PrivilegeStatus }): ReactElement {
  const steps = listShizukuSteps(status.hasWirelessDebugging);
  const lastCurrentStep = steps.findLast((step) => step.status === status.shizuku);
  const isStopped = status.shizuku === 'notRunning';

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
                  <StepDetails step={step} isPrimary={step === lastCurrentStep} />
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

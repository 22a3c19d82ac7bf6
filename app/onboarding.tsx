import type { ReactElement } from 'react';

import { CardPager } from '@/components/onboarding/CardPager';
import { OnboardingFooter } from '@/components/onboarding/OnboardingFooter';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { useOnboardingFlow } from '@/components/onboarding/useOnboardingFlow';

export default function OnboardingScreen(): ReactElement {
  const flow = useOnboardingFlow();
  return (
    <OnboardingLayout
      renderBody={(size) => <CardPager flow={flow} {...size} />}
      footer={<OnboardingFooter flow={flow} />}
    />
  );
}

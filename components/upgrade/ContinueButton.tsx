import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import type { PaidFeature } from '@/constants/tiers';
import { useGoBack } from '@/hooks/useGoBack';

import { FEATURE_DETAILS } from './paidFeatures';

/** Leaves Upgrade for the screen of `feature`, or for the screen on which its lock was tapped. */
export function ContinueButton({ feature }: { feature: PaidFeature }): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const { name, pathname } = FEATURE_DETAILS[feature];
  return pathname ? (
    <Button label={`Open ${name}`} onPress={() => router.dismissTo(pathname)} />
  ) : (
    <Button label="Continue" onPress={goBack} />
  );
}

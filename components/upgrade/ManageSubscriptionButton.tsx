import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui';
import { useToast } from '@/hooks/useToast';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Opens the page in Google Play on which a subscription is cancelled. */
export function ManageSubscriptionButton(): ReactElement {
  const { showToast } = useToast();

  function openSubscriptions(): void {
    Linking.openURL(SUBSCRIPTIONS_URL).catch(() =>
      showToast({ kind: 'error', message: "Couldn't open Google Play." }),
    );
  }

  return <Button label="Manage subscription" variant="secondary" onPress={openSubscriptions} />;
}

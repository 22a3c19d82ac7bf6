import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen title="Not found" navigationButton="back">
      <EmptyState
        icon={Compass}
        title="This screen doesn't exist"
        message="The link that brought you here is broken or out of date."
        action={{ label: 'Go to Home', variant: 'primary', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { BannerStack } from '@/components/home/BannerStack';
import { BatteryHistoryCard } from '@/components/home/BatteryHistoryCard';
import { ComponentGrid } from '@/components/home/ComponentGrid';
import { HomeHero } from '@/components/home/HomeHero';
import { NextEventCard } from '@/components/home/NextEventCard';
import { RecentActivity } from '@/components/home/RecentActivity';
import { Screen } from '@/components/ui';

export default function HomeScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen
      title="Voltnap"
      actions={[{ icon: ScrollText, label: 'Open log', onPress: () => router.navigate('/log') }]}
      hero={<HomeHero />}
    >
      <BannerStack />
      <ComponentGrid />
      <NextEventCard />
      <BatteryHistoryCard />
      <RecentActivity />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { CustomProfileCard } from '@/components/profiles/CustomProfileCard';
import { PresetList } from '@/components/profiles/PresetList';
import { Screen } from '@/components/ui';

export default function ProfilesScreen(): ReactElement {
  return (
    <Screen title="Profiles">
      <PresetList />
      <CustomProfileCard />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RuleEditor } from '@/components/rules/RuleEditor';
import { componentSchema } from '@/types/component';
import { profileIdSchema } from '@/types/profile';

export default function RulesScreen(): ReactElement {
  const params = useLocalSearchParams();
  const profileId = profileIdSchema.safeParse(params.profile).data;
  const component = componentSchema.safeParse(params.component).data;
  return <RuleEditor key={profileId} profileId={profileId} initialComponent={component} />;
}

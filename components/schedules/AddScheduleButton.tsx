import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button, FieldError } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';
import { SCHEDULE_LIMIT_MESSAGE } from '@/lib/store/scheduleValidation';
import { MAX_SCHEDULE_COUNT } from '@/types/schedule';

export function AddScheduleButton(): ReactElement {
  const router = useRouter();
  const isAtLimit = useAppState((state) => state.schedules.length >= MAX_SCHEDULE_COUNT);
  return (
    <>
      {isAtLimit && <FieldError message={SCHEDULE_LIMIT_MESSAGE} />}
      <Button
        label="Add schedule"
        icon={Plus}
        isDisabled={isAtLimit}
        onPress={() => router.navigate('/schedule')}
      />
    </>
  );
}

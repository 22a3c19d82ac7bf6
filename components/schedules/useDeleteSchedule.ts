import { ZodError } from 'zod';

import { useActions } from '@/hooks/useActions';
import { useToast } from '@/hooks/useToast';

/** Returns a function that deletes a schedule, and offers undo in a toast. */
export function useDeleteSchedule(): (scheduleId: string) => Promise<void> {
  const actions = useActions();
  const { showToast } = useToast();

  function showUndoError(error: unknown): void {
    const cause = error instanceof ZodError ? error.issues[0]?.message : undefined;
    showToast({ kind: 'error', message: `Couldn't bring it back. ${cause ?? 'Add it again.'}` });
  }

  return async (scheduleId) => {
    const undoDelete = await actions.deleteSchedule(scheduleId);
    showToast({
      message: 'Schedule deleted',
      action: { label: 'Undo', onPress: () => void undoDelete().catch(showUndoError) },
    });
  };
}

import { useActions } from '@/hooks/useActions';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Profile } from '@/types/profile';

/** Returns a function that activates a profile, with a haptic and a toast. */
export function useApplyProfile(): (profile: Profile) => void {
  const actions = useActions();
  const { deviceUi } = useServices();
  const { showToast } = useToast();

  return (profile) => {
    void actions.applyProfile(profile.id);
    void deviceUi.playSuccessHaptic();
    showToast({ message: `${profile.name} applied` });
  };
}

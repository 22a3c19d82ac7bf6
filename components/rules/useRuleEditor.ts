import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useApplyProfile } from '@/components/profiles/useApplyProfile';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useDiscardGuard, type DiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { selectProfile } from '@/lib/store/selectors';
import { COMPONENTS, type Component } from '@/types/component';
import type { Profile, ProfileId } from '@/types/profile';

import {
  createRuleFormSchema,
  hasRuleEdits,
  toRuleFormValues,
  type RuleFormValues,
  type RulesByComponent,
} from './ruleForm';
import { useReplaceCustomGuard, type ReplaceCustomGuard } from './useReplaceCustomGuard';

export interface RuleEditorState {
  /** The profile as it was when the screen opened. */
  profile: Profile;
  isInactiveCustom: boolean;
  form: UseFormReturn<RuleFormValues, unknown, RulesByComponent>;
  guard: DiscardGuard;
  replaceGuard: ReplaceCustomGuard;
  submitForm: () => void;
}

/** Edits `profileId`, or else the active profile. `onInvalid` receives the sections with an error. */
export function useRuleEditor(
  profileId: ProfileId | undefined,
  onInvalid: (components: Component[]) => void,
): RuleEditorState {
  const actions = useActions();
  const applyProfile = useApplyProfile();
  const { showToast } = useToast();
  // A save changes the store while the screen is still sliding out, so the first values are kept.
  const [{ profile, isActive }] = useState(
    useAppState((state) => {
      const { activeProfileId } = state.settings;
      const shownId = profileId ?? activeProfileId;
      return { profile: selectProfile(state, shownId), isActive: shownId === activeProfileId };
    }),
  );
  const isInactiveCustom = !profile.preset && !isActive;

  const form = useForm({
    defaultValues: toRuleFormValues(profile.rules),
    resolver: zodResolver(createRuleFormSchema(profile.rules)),
  });
  const hasEdits = useWatch({
    control: form.control,
    compute: (values: RuleFormValues) => hasRuleEdits(values, profile.rules),
  });
  const guard = useDiscardGuard(hasEdits);
  const replaceGuard = useReplaceCustomGuard();

  function saveRules(rules: RulesByComponent): void {
    actions
      .saveRules(COMPONENTS.map((component) => rules[component]))
      .catch(() => showToast({ kind: 'error', message: "Couldn't save your rules. Try again." }));
    showToast({ message: profile.preset ? 'Saved as Custom' : 'Rules saved' });
    guard.leaveScreen();
  }

  const submitForm = form.handleSubmit(
    (rules) => {
      if (hasEdits) {
        replaceGuard.requestSave(() => saveRules(rules), profile.preset);
        return;
      }
      if (isInactiveCustom) applyProfile(profile);
      guard.leaveScreen();
    },
    (errors) => onInvalid(COMPONENTS.filter((component) => errors[component])),
  );

  return { profile, isInactiveCustom, form, guard, replaceGuard, submitForm };
}

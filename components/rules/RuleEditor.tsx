import { uniq, xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { Banner, Button, Columns, DiscardDialog, Screen } from '@/components/ui';
import { useComponentAvailability } from '@/hooks/useComponentAvailability';
import { COMPONENTS, type Component } from '@/types/component';
import type { ProfileId } from '@/types/profile';

import { ReplaceCustomDialog } from './ReplaceCustomDialog';
import { RuleSection } from './RuleSection';
import { UnavailableSection } from './UnavailableSection';
import { useRuleEditor } from './useRuleEditor';

interface RuleEditorProps {
  /** Defaults to the active profile. */
  profileId?: ProfileId;
  /** The section that stands first and starts expanded. */
  initialComponent?: Component;
}

export function RuleEditor({
  profileId,
  initialComponent = COMPONENTS[0],
}: RuleEditorProps): ReactElement {
  const availability = useComponentAvailability();
  const [expandedComponents, setExpandedComponents] = useState([initialComponent]);
  const expandSections = (components: Component[]): void =>
    setExpandedComponents((current) => uniq([...current, ...components]));
  const editor = useRuleEditor(profileId, expandSections);
  const { profile, guard } = editor;

  return (
    <Screen
      title="Rule Editor"
      navigationButton="back"
      footer={
        <Columns>
          <Button label="Cancel" variant="secondary" onPress={guard.leaveScreen} />
          <Button label="Save" onPress={editor.submitForm} />
        </Columns>
      }
    >
      {profile.preset && (
        <Banner title={`${profile.name} is a preset`} message="Your changes are saved as Custom." />
      )}
      {editor.isInactiveCustom && (
        <Banner title="These are your Custom rules" message="Save makes them the active profile." />
      )}
      <FormProvider {...editor.form}>
        {uniq([initialComponent, ...COMPONENTS]).map((component) =>
          availability[component] === 'available' ? (
            <RuleSection
              key={component}
              component={component}
              isExpanded={expandedComponents.includes(component)}
              onToggleExpanded={() => setExpandedComponents(xor(expandedComponents, [component]))}
              onEnable={() => expandSections([component])}
            />
          ) : (
            <UnavailableSection
              key={component}
              component={component}
              cause={availability[component]}
            />
          ),
        )}
      </FormProvider>
      <ReplaceCustomDialog presetName={profile.name} guard={editor.replaceGuard} />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

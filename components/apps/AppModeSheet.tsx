import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, Icon, ListCard, ListRow } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import type { InstalledApp } from '@/types/appRule';

import { AppIcon } from './AppIcon';
import { APP_MODE_DETAILS, APP_MODES, selectAppMode, type AppMode } from './appModes';

interface AppModeSheetProps {
  app: InstalledApp;
  onClose: () => void;
}

export function AppModeSheet({ app, onClose }: AppModeSheetProps): ReactElement {
  const actions = useActions();
  const currentMode = useAppState((state) => selectAppMode(state, app.packageId));

  function applyMode(mode: AppMode): void {
    void actions.setAppMode(app, mode);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={app.label}
      message="Applies to the whole phone while it's open."
      leading={<AppIcon app={app} />}
      onDismiss={onClose}
    >
      <View role="radiogroup" aria-label={`Connection while ${app.label} is open`}>
        <ListCard>
          {APP_MODES.map((mode) => {
            const { name, description, icon, tone } = APP_MODE_DETAILS[mode];
            const isSelected = mode === currentMode;
            return (
              <ListRow
                key={mode}
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                accessibilityHint={description}
                title={name}
                subtitle={description}
                icon={icon}
                tone={tone}
                trailing={
                  isSelected ? <Icon icon={CircleCheck} color="primary" /> : <Icon icon={Circle} />
                }
                onPress={() => applyMode(mode)}
              />
            );
          })}
        </ListCard>
      </View>
    </BottomSheet>
  );
}

import type { ReactElement } from 'react';

import { BottomSheet, Button, Columns, Text } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import type { PromptAnswer } from '@/types/appRule';

import { AppIcon } from './AppIcon';

/** The training prompt inside the app. The runtime posts the same question as a notification. */
export function TrainingSheet(): ReactElement | null {
  const actions = useActions();
  const app = useAppState((state) => state.engine?.promptApp);
  if (!app) return null;

  const submitAnswer = (answer: PromptAnswer | null): void =>
    void actions.answerPrompt(app.packageId, answer);

  return (
    <BottomSheet
      isVisible
      title={`Connect for ${app.label}?`}
      message="Mobile data is off."
      leading={<AppIcon app={app} />}
      onDismiss={() => submitAnswer(null)}
    >
      <Button label="Always allow" onPress={() => submitAnswer('alwaysAllow')} />
      <Columns>
        <Button label="Never" variant="secondary" onPress={() => submitAnswer('never')} />
        <Button label="Just now" variant="secondary" onPress={() => submitAnswer('justNow')} />
      </Columns>
      <Text variant="caption" color="textSecondary" isCentered>
        Applies to the whole phone while that app is open.
      </Text>
    </BottomSheet>
  );
}

import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberedStep } from '@/components/permissions/NumberedStep';
import { BottomSheet, Button, IconTile } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { WIDGET_SIZES } from './widgetSizes';

/** Asks the launcher to pin the widget, and shows the manual steps when it cannot. */
export function AddWidgetButton(): ReactElement {
  const { deviceUi } = useServices();
  const { showToast } = useToast();
  const size = useAppState((state) => state.widget.size);
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const showSteps = (): void => setAreStepsVisible(true);
  const hideSteps = (): void => setAreStepsVisible(false);

  async function requestPin(): Promise<void> {
    const isRequested = await deviceUi.requestWidgetPin(size).catch(() => false);
    if (!isRequested) return showSteps();
    // Some launchers accept the request and then show nothing.
    showToast({
      kind: 'info',
      message: 'Confirm it when your phone asks.',
      action: { label: 'Help', onPress: showSteps },
    });
  }

  const steps = [
    'Touch and hold an empty spot on your home screen',
    'Tap Widgets, and find Voltnap',
    `Drag ${WIDGET_SIZES[size].label} to where you want it`,
  ];

  return (
    <>
      <Button label="Add to home screen" onPress={requestPin} />
      <BottomSheet
        isVisible={areStepsVisible}
        title="Add it by hand"
        message="Not every home screen lets an app add a widget."
        leading={<IconTile icon={LayoutGrid} size="lg" />}
        onDismiss={hideSteps}
      >
        <View style={styles.steps}>
          {steps.map((step, index) => (
            <NumberedStep
              key={step}
              stepNumber={index + 1}
              title={step}
              state="current"
              isLast={index === steps.length - 1}
            />
          ))}
        </View>
        <Button label="Got it" variant="secondary" onPress={hideSteps} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { marginBottom: SPACING.md },
});

import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userEvents';

function getPreview() {
  return screen.getByRole('img', { name: /^Preview/ });
}

describe('Widget', () => {
  it("previews the phone's current state", async () => {
    await renderApp('/widget', { profileId: 'balanced', batteryPct: 68 });

    expect(getPreview()).toHaveAccessibleName(
      'Preview of the medium widget: battery 68%, Balanced, Monitoring, switch on',
    );
  });

  it('previews the status text that the real widget receives', async () => {
    const phone = await renderApp('/widget', { batteryPct: 10 });

    expect(phone.device.getState().hostState?.statusText).toBe('Saving · low battery');
    expect(getPreview()).toHaveAccessibleName(/Saving · low battery/);
  });

  it('previews Paused after Android has killed the service', async () => {
    await renderApp('/widget', { device: { isServiceKilled: true } });

    expect(getPreview()).toHaveAccessibleName(/Paused, switch on$/);
  });

  it('previews Stopped while the master switch is off', async () => {
    await renderApp('/widget', { device: { isEngineEnabled: false } });

    expect(getPreview()).toHaveAccessibleName(/Stopped, switch off$/);
  });

  it('hides an item in the preview and in the real widget', async () => {
    const phone = await renderApp('/widget');

    await pressControl('switch', 'Profile');

    expect(getPreview()).not.toHaveAccessibleName(/Default/);
    expect(phone.device.getState().hostState?.widget.showProfile).toBe(false);
  });

  it('keeps the last shown item on', async () => {
    await renderApp('/widget');
    await pressControl('switch', 'Profile');
    await pressControl('switch', 'Master switch');

    await pressControl('switch', 'Battery %');

    expect(screen.getByRole('switch', { name: 'Battery %' })).toBeChecked();
  });

  it('pins the chosen size', async () => {
    const phone = await renderApp('/widget');
    await pressControl('radio', 'Large');

    await pressControl('button', 'Add to home screen');

    expect(phone.device.getState().pinnedWidgetSize).toBe('large');
  });

  it('gives instructions when the launcher cannot pin', async () => {
    await renderApp('/widget', { device: { canPinWidget: false } });

    await pressControl('button', 'Add to home screen');

    expect(screen.getByText('Drag Medium to where you want it')).toBeOnTheScreen();
  });
});

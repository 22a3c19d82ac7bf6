import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userEvents';

describe('Profiles', () => {
  it('marks only the active preset', async () => {
    await renderApp('/profiles', { profileId: 'extreme' });

    expect(screen.getAllByRole('radio')).toHaveLength(4);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Extreme/);
  });

  it('applies a preset with one tap, a toast and a haptic', async () => {
    const phone = await renderApp('/profiles');

    await pressControl('radio', /^Balanced/);

    expect(screen.getByRole('radio', { name: /^Balanced/ })).toBeChecked();
    expect(screen.getByText('Balanced applied')).toBeOnTheScreen();
    expect(phone.device.getState().hapticCount).toBe(1);
  });

  it("opens a preset's rules without applying it", async () => {
    const phone = await renderApp('/profiles');

    await pressControl('button', 'Rules of Aggressive');

    expect(screen).toHavePathnameWithParams('/rules?profile=aggressive');
    expect(phone.app.runtime.store.getState().settings.activeProfileId).toBe('default');
  });

  it('opens the Rule Editor for Custom', async () => {
    await renderApp('/profiles');

    await pressControl('button', /^Custom/);

    expect(screen).toHavePathnameWithParams('/rules?profile=custom');
  });

  it('applies saved Custom rules again after a preset', async () => {
    await renderApp('/profiles', { rules: { wifi: { lowBatteryThreshold: 30 } } });
    await pressControl('radio', /^Balanced/);

    await pressControl('button', 'Apply Custom');

    expect(screen.getByRole('button', { name: /^Custom\. Active/ })).toBeOnTheScreen();
  });
});

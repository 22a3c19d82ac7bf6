import { act, fireEvent, screen } from 'expo-router/testing-library';

import { PRESETS } from '@/constants/presets';
import { createPermissions } from '@/dev/deviceState';
import type { FakePhone } from '@/dev/FakePhone';
import { createSchedule, getAppState } from '@/dev/testing/phoneHelpers';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userEvents';
import { getRule, selectActiveProfile } from '@/lib/store/selectors';
import type { Component } from '@/types/component';

const SAVED_CUSTOM = { rules: { wifi: { lowBatteryThreshold: 30 } } };

async function typeAutoDisableMinutes(text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('No network for'), text));
}

function getActiveProfile(phone: FakePhone) {
  return selectActiveProfile(getAppState(phone));
}

function getActiveRule(phone: FakePhone, component: Component) {
  return getRule(getActiveProfile(phone).rules, component);
}

describe('opening the Rule Editor', () => {
  it('expands only the requested section', async () => {
    await renderApp('/rules?component=wifi', { profileId: 'aggressive' });

    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(
      'WiFi. Off with the screen, and at 25%',
    );
  });

  it('shows the rules of the requested preset', async () => {
    await renderApp('/rules?profile=extreme');

    expect(screen.getByText('Extreme is a preset')).toBeOnTheScreen();
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('falls back to the active profile for unknown parameters', async () => {
    await renderApp('/rules?profile=constructor&component=a&component=b', {
      profileId: 'balanced',
    });

    expect(screen.getByText('Balanced is a preset')).toBeOnTheScreen();
  });
});

describe('saving rules', () => {
  it('copies an edited preset into Custom, and returns', async () => {
    const phone = await renderApp('/rules?component=wifi', { profileId: 'balanced' });

    await pressControl('radio', 'Turn off');
    await pressControl('button', 'Save');

    expect(getActiveProfile(phone)).toMatchObject({
      id: 'custom',
      rules: PRESETS.balanced.rules.map((rule) =>
        rule.component === 'wifi' ? { ...rule, screenOffAction: 'disable' } : rule,
      ),
    });
    expect(screen).toHavePathname('/');
  });

  it('stores the threshold of the slider', async () => {
    const phone = await renderApp('/rules');

    await act(async () =>
      fireEvent(screen.getByLabelText('Mobile data low-battery threshold'), 'valueChange', 35),
    );
    await pressControl('button', 'Save');

    expect(getActiveRule(phone, 'mobileData').lowBatteryThreshold).toBe(35);
  });

  it('changes nothing when an edit was reverted', async () => {
    const phone = await renderApp('/rules?profile=extreme&component=wifi');

    await typeAutoDisableMinutes('9');
    await typeAutoDisableMinutes('02');
    await pressControl('button', 'Save');

    expect(getActiveProfile(phone).id).toBe('default');
    expect(screen).toHavePathname('/');
  });

  it('activates Custom without an edit', async () => {
    const phone = await renderApp('/rules?profile=custom', { profileId: 'balanced' });

    await pressControl('button', 'Save');

    expect(getActiveProfile(phone).id).toBe('custom');
  });

  it('keeps saved Custom rules until their replacement is confirmed', async () => {
    const phone = await renderApp('/rules?profile=extreme', SAVED_CUSTOM);
    await pressControl('radio', 'Leave as is');

    await pressControl('button', 'Save');
    expect(getActiveRule(phone, 'wifi').lowBatteryThreshold).toBe(30);

    await pressControl('button', 'Replace');
    expect(getActiveRule(phone, 'wifi').lowBatteryThreshold).toBe(40);
  });

  it('saves an edit of Custom without a question', async () => {
    const phone = await renderApp('/rules', SAVED_CUSTOM);

    await pressControl('switch', 'Respect my manual changes');
    await pressControl('button', 'Save');

    expect(getActiveRule(phone, 'mobileData').respectManual).toBe(false);
  });
});

describe('leaving the Rule Editor', () => {
  it('discards edits on Cancel', async () => {
    const phone = await renderApp('/rules');

    await pressControl('radio', 'Turn off');
    await pressControl('button', 'Cancel');

    expect(screen).toHavePathname('/');
    expect(getActiveProfile(phone).id).toBe('default');
  });

  it('asks before Back discards edits', async () => {
    await renderApp('/rules');

    await pressControl('radio', 'Turn off');
    await pressControl('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe("WiFi's no-network delay", () => {
  it("reads another script's digits", async () => {
    const phone = await renderApp('/rules?component=wifi');

    await typeAutoDisableMinutes(' ٠٢٥ ');
    await pressControl('button', 'Save');

    expect(getActiveRule(phone, 'wifi').autoDisableMinutes).toBe(25);
  });

  it('expands a collapsed section to show its error', async () => {
    await renderApp('/rules?component=wifi');
    await typeAutoDisableMinutes('61');
    await pressControl('button', /^WiFi\./);

    await pressControl('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 60 minutes.',
    );
  });

  it('keeps the stored delay when a disabled rule hides an invalid one', async () => {
    const phone = await renderApp('/rules?component=wifi');
    await typeAutoDisableMinutes('abc');

    await pressControl('switch', 'WiFi rule');
    await pressControl('button', 'Save');

    expect(getActiveRule(phone, 'wifi')).toMatchObject({ enabled: false, autoDisableMinutes: 15 });
  });

  it('can be switched off', async () => {
    const phone = await renderApp('/rules?component=wifi');

    await pressControl('switch', 'Turn off with no network');
    await pressControl('button', 'Save');

    expect(getActiveRule(phone, 'wifi').autoDisableMinutes).toBeNull();
  });
});

describe("a rule's schedules", () => {
  it('links one built-in interval and a schedule of the user', async () => {
    const phone = await renderApp('/rules', {
      schedules: [createSchedule('night', { days: [1] })],
    });

    await pressControl('button', 'Mobile data schedule, Every 15 min');
    await pressControl('radio', '2 h');
    await pressControl('checkbox', /^Night 23:00/);
    await pressControl('button', 'Done');
    await pressControl('button', 'Save');

    expect(getActiveRule(phone, 'mobileData').scheduleIds).toEqual(['built-in-120', 'night']);
  });

  it('says that messages wait without an interval', async () => {
    await renderApp('/rules');

    await pressControl('button', /^Mobile data schedule/);
    await pressControl('radio', 'None');
    await pressControl('button', 'Done');

    expect(screen.getByText('Messages will wait')).toBeOnTheScreen();
  });
});

describe('components with a limit', () => {
  it('offers no switch for an unsupported component', async () => {
    const phone = await renderApp('/rules?component=cpu');

    await act(() => phone.setCommandModes({ cpu: 'unsupported' }));

    expect(screen.getByText('Not supported by this system')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'CPU rule' })).toBeNull();
  });

  it('makes an unavailable rule editable once its permission is given', async () => {
    await renderApp('/rules', {
      tier: 'plus',
      device: { permissions: { ...createPermissions('granted'), writeSettings: 'denied' } },
    });

    await pressControl('button', /Unavailable · tap to give permission/);

    expect(await screen.findByRole('switch', { name: 'Brightness rule' })).toBeOnTheScreen();
  });

  it('opens Upgrade from the locked Brightness section', async () => {
    await renderApp('/rules');

    await pressControl('button', /^Brightness/);

    expect(screen).toHavePathnameWithParams('/upgrade?feature=brightness');
  });

  it('shows the risk when the 2G/3G rule is switched on', async () => {
    await renderApp('/rules');

    await pressControl('switch', '2G/3G rule');

    expect(screen.getByText(/Many carriers have closed 2G and 3G/)).toBeOnTheScreen();
  });

  it('links to automatic switching when each switch needs the user', async () => {
    const phone = await renderApp('/rules');
    await act(() => phone.setCommandModes({ mobileData: 'blocked' }));

    await pressControl('button', 'Set up automatic switching');

    expect(screen).toHavePathname('/automatic-switching');
  });
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/userEvents';

async function openFromMenu(name: string): Promise<void> {
  await pressButton('Open menu');
  await pressButton(name);
}

describe('the drawer', () => {
  it('is hidden from TalkBack while it is closed', async () => {
    await renderApp('/');

    expect(screen.queryByRole('button', { name: 'Schedules' })).not.toBeOnTheScreen();
  });

  it('marks the current screen', async () => {
    await renderApp('/log');

    await pressButton('Open menu');

    expect(screen.getByRole('button', { name: 'Log' })).toBeSelected();
  });

  it('opens Upgrade from a locked item', async () => {
    await renderApp('/', { tier: 'plus' });

    await openFromMenu('App Controls, locked, needs Ultimate');

    expect(screen).toHavePathnameWithParams('/upgrade?feature=appControls');
  });

  it('opens a paid screen that the tier includes', async () => {
    await renderApp('/', { tier: 'plus' });

    await openFromMenu('Places');

    expect(screen).toHavePathname('/places');
  });

  it('goes back to Home, not to the previous drawer screen', async () => {
    await renderApp('/');
    await openFromMenu('Log');
    await openFromMenu('Profiles');

    act(() => router.back());

    expect(screen).toHavePathname('/');
  });
});

describe('an unknown link', () => {
  it('offers the way to Home', async () => {
    await renderApp('/missing');

    await pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  });
});

describe('a render error', () => {
  it('shows the error screen, from which the app recovers', async () => {
    const phone = await renderApp('/');
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const readFormat = jest.spyOn(phone.app.services.clock, 'is24HourFormat');
    readFormat.mockImplementation(() => {
      throw new Error('is24HourFormat failed');
    });
    await act(() => phone.setBatteryPct(10));
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    readFormat.mockRestore();
    consoleError.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('switch', { name: 'Automatic saving' })).toBeOnTheScreen();
  });
});

describe('a storage failure', () => {
  it.each(['/', '/log', '/profiles'])('shows a banner on %s until a retry works', async (url) => {
    const phone = await renderApp(url, { logEventCount: 1 });
    await act(async () => {
      await phone.update({ storageMode: 'writesFail' });
      await phone.runAction((actions) => actions.applyProfile('balanced'));
    });
    expect(screen.getByText("Couldn't save your changes")).toBeOnTheScreen();
    phone.device.setState({ storageMode: 'working' });

    await pressButton('Try again');

    expect(screen.queryByText("Couldn't save your changes")).not.toBeOnTheScreen();
  });
});

describe('a toast', () => {
  it('disappears after 4 seconds', async () => {
    await renderApp('/profiles');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: /^Extreme/ })));
    expect(screen.getByText('Extreme applied')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.queryByText('Extreme applied')).not.toBeOnTheScreen();
  });
});

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { advanceTime } from '@/dev/testing/userEvents';
import { mockAppStateEvents } from '@/services/android/testing/appStateEvents';

const sendAppStateEvent = mockAppStateEvents();

async function setAppStatus(status: 'active' | 'background'): Promise<void> {
  await act(() => sendAppStateEvent('change', status));
  await advanceTime(10);
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('in the background', () => {
  it.each(['/', '/log', '/schedules', '/widget'])(
    '%s does not render for engine passes or timers',
    async (url) => {
      const phone = await renderApp(url, { profileId: 'aggressive', logEventCount: 3 });
      await advanceTime(1000);
      await setAppStatus('background');
      const initialTree = JSON.stringify(screen.toJSON());

      await act(async () => {
        await phone.setScreenState('off');
        await phone.advanceSeconds(3600);
        await phone.setBatteryPct(10);
      });
      await advanceTime(60_000);

      expect(JSON.stringify(screen.toJSON()) === initialTree).toBe(true);
    },
  );

  it('Home shows the changes once the app resumes', async () => {
    const phone = await renderApp('/');
    await setAppStatus('background');
    await act(() => phone.setBatteryPct(10));

    await setAppStatus('active');

    expect(screen.getByRole('img', { name: 'Battery 10%' })).toBeOnTheScreen();
    expect(screen.getByText('Mobile data off')).toBeOnTheScreen();
  });
});

describe('below another screen', () => {
  it('Home takes new events only when it is focused again', async () => {
    const phone = await renderApp('/');
    act(() => router.navigate('/upgrade'));

    await act(() => phone.setBatteryPct(10));
    expect(screen.queryByText('Mobile data off', { includeHiddenElements: true })).toBeNull();

    act(() => router.back());
    expect(await screen.findByText('Mobile data off')).toBeOnTheScreen();
  });

  it('App Controls does not list the apps again at a resume', async () => {
    const phone = await renderApp('/apps', { tier: 'ultimate' });
    act(() => router.navigate('/'));
    const listInstalledApps = jest.spyOn(phone.app.services.appCatalog, 'listInstalledApps');

    await setAppStatus('background');
    await setAppStatus('active');

    expect(listInstalledApps).not.toHaveBeenCalled();
  });
});

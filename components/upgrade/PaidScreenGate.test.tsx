import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userEvents';

describe('a link to a locked screen', () => {
  it.each([
    ['/places', 'free', 'places'],
    ['/place?id=home', 'free', 'places'],
    ['/apps', 'plus', 'appControls'],
  ] as const)('opens Upgrade from %s on %s', async (url, tier, feature) => {
    await renderApp(url, { tier });

    expect(screen).toHavePathnameWithParams(`/upgrade?feature=${feature}`);
  });

  it.each([
    ['/places', '/places'],
    ['/place', '/'],
    ['/apps', '/apps'],
  ])('from %s stays on %s after Upgrade is closed', async (url, expectedPathname) => {
    await renderApp(url);

    await pressControl('button', 'Close');

    expect(screen).toHavePathname(expectedPathname);
  });

  it('opens Upgrade again on a later visit', async () => {
    await renderApp('/places');
    await pressControl('button', 'Close');
    act(() => router.navigate('/'));

    act(() => router.navigate('/places'));

    expect(screen).toHavePathname('/upgrade');
  });
});

describe('a downgrade', () => {
  it('locks the open screen', async () => {
    const phone = await renderApp('/apps', { tier: 'ultimate' });

    await act(() => phone.runAction((actions) => actions.setTier('plus')));

    expect(screen.getByText('App Controls needs Ultimate')).toBeOnTheScreen();
  });

  it('replaces the place form with Upgrade, which closes to the locked list', async () => {
    const phone = await renderApp('/places', { tier: 'plus' });
    await pressControl('button', 'Add current place');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Home');

    await act(() => phone.runAction((actions) => actions.setTier('free')));
    await pressControl('button', 'Close');

    expect(screen).toHavePathname('/places');
    expect(screen.getByText('Places needs Plus')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPermissions, type DeviceState } from '@/dev/deviceState';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/userEvents';
import type { Tier } from '@/types/settings';

const PAGER_SIZE = { width: 390, height: 700 };

async function renderOnboarding(device: Partial<DeviceState> = {}, tier: Tier = 'free') {
  const phone = await renderApp('/onboarding', {
    tier,
    onboardingDone: false,
    device: { permissions: createPermissions('undetermined'), ...device },
  });
  fireEvent(screen.getByTestId('onboarding-body'), 'layout', {
    nativeEvent: { layout: PAGER_SIZE },
  });
  return phone;
}

async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

function scrollToCard(index: number): void {
  fireEvent(screen.getByTestId('onboarding-pager'), 'viewableItemsChanged', {
    viewableItems: [{ index }],
  });
}

describe('Onboarding', () => {
  it('requests nothing before a tap on Allow', async () => {
    const phone = await renderOnboarding();

    await pressButtons('Continue', 'Skip', 'Skip', 'Skip');

    expect(phone.device.getState().permissions).toEqual(createPermissions('undetermined'));
  });

  it('advances after a grant', async () => {
    const phone = await renderOnboarding();

    await pressButtons('Continue', 'Allow');

    expect(phone.device.getState().permissions.notifications).toBe('granted');
    expect(screen.getByText('Usage access')).toBeOnTheScreen();
  });

  it("returns to the previous card with Android's back button", async () => {
    const phone = await renderOnboarding();
    await pressButtons('Continue', 'Skip');

    act(() => phone.app.deviceUi.onBackPress());

    expect(screen.queryByText('Usage access')).not.toBeOnTheScreen();
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it("leaves Android's back button alone on the first card", async () => {
    const phone = await renderOnboarding();

    expect(phone.app.deviceUi.onBackPress).toBeNull();
  });

  it('stays on a denied card and names the unavailable features', async () => {
    await renderOnboarding({ permissionAnswer: 'denied' });

    await pressButtons('Continue', 'Allow');

    expect(screen.getByText('Denied')).toBeOnTheScreen();
    expect(screen.getByText('Unavailable: alerts and training prompts')).toBeOnTheScreen();
  });

  it('requests a denied permission again', async () => {
    const phone = await renderOnboarding({ permissionAnswer: 'denied' });
    await pressButtons('Continue', 'Allow');
    phone.device.setState({ permissionAnswer: 'granted' });

    await pressButtons('Try again');

    expect(phone.device.getState().permissions.notifications).toBe('granted');
  });

  it('offers Allow for a permission that Android reports as denied before any request', async () => {
    await renderOnboarding({ permissions: createPermissions('denied') });

    await pressButtons('Continue');

    expect(screen.getByRole('button', { name: 'Allow' })).toBeOnTheScreen();
  });

  it('marks a card as skipped when the user swipes back to it', async () => {
    await renderOnboarding();
    scrollToCard(2);

    scrollToCard(1);

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it('ignores the cards that the scroll to the last card passes', async () => {
    await renderOnboarding();
    await pressButtons('Skip');

    scrollToCard(2);

    expect(screen.getByRole('progressbar', { name: 'Step 5 of 5' })).toBeOnTheScreen();
  });

  it('has no location card while Places is locked', async () => {
    await renderOnboarding();

    expect(screen.queryByText('Location all the time', { hidden: true })).toBeNull();
  });

  it('requests foreground and background location where Places is unlocked', async () => {
    const phone = await renderOnboarding({}, 'plus');

    await pressButtons('Continue', 'Skip', 'Skip', 'Skip', 'Allow');

    expect(phone.device.getState().permissions).toMatchObject({
      location: 'granted',
      backgroundLocation: 'granted',
    });
  });

  it('explains the exemption and Shizuku to a user who skips the introduction', async () => {
    await renderOnboarding({
      privilege: { shizuku: 'notInstalled', root: 'notRequested', hasWirelessDebugging: true },
    });

    await pressButtons('Skip');

    expect(screen.getByText(/battery optimisation/)).toBeOnTheScreen();
    expect(screen.getByText(/Shizuku app or root/)).toBeOnTheScreen();
  });

  it('completes when the last card is skipped', async () => {
    const phone = await renderOnboarding();

    await pressButtons('Skip', 'Skip');

    expect(phone.app.runtime.store.getState().settings.onboardingDone).toBe(true);
  });
});

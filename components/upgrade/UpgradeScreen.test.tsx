import { screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import type { FakePhone } from '@/dev/FakePhone';
import { getAppState } from '@/dev/testing/phoneHelpers';
import { renderApp } from '@/dev/testing/renderApp';
import { advanceTime, pressControl } from '@/dev/testing/userEvents';

const RETRY_MESSAGE = "Couldn't reach the store";

function getTier(phone: FakePhone) {
  return getAppState(phone).settings.tier;
}

describe('Upgrade', () => {
  it("shows the store's prices", async () => {
    await renderApp('/upgrade');

    expect(await within(screen.getByLabelText('Plus')).findByText('$2.99')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Ultimate')).getByText('$5.99')).toBeOnTheScreen();
  });

  it('leads with the tapped feature', async () => {
    await renderApp('/upgrade?feature=bluetoothAutoOff');

    expect(screen.getByText('Bluetooth auto-off comes with Ultimate')).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/^Bluetooth auto-off/);
  });

  it.each(['unknown', 'constructor', ''])('ignores feature=%s', async (feature) => {
    await renderApp(`/upgrade?feature=${feature}`);

    expect(screen.getByText('More ways to save')).toBeOnTheScreen();
  });

  it('lists the features of each tier when the prices cannot load', async () => {
    await renderApp('/upgrade', { device: { billingMode: 'unreachable' } });

    expect(await screen.findByText(RETRY_MESSAGE)).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Plus')).getByText('Places')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Ultimate')).getByText('App Controls')).toBeOnTheScreen();
  });

  it('loads the prices on retry', async () => {
    const phone = await renderApp('/upgrade', { device: { billingMode: 'unreachable' } });
    await screen.findByText(RETRY_MESSAGE);
    phone.device.setState({ billingMode: 'succeed' });

    await pressControl('button', 'Try again');

    expect(screen.getByText('$2.99')).toBeOnTheScreen();
    expect(getTier(phone)).toBe('free');
  });

  it('sells neither tier to an owner of Ultimate', async () => {
    await renderApp('/upgrade', { tier: 'ultimate' });

    expect(screen.queryByRole('button', { name: /^Get/ })).not.toBeOnTheScreen();
  });

  it("leads an owner of Ultimate to Google Play's subscriptions page", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp('/upgrade', { tier: 'ultimate' });

    await pressControl('button', 'Manage subscription');

    expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});

describe('a purchase', () => {
  it('sets the tier when it succeeds', async () => {
    const phone = await renderApp('/upgrade');

    await pressControl('button', 'Get Ultimate');

    expect(getTier(phone)).toBe('ultimate');
    expect(screen.getByText('Ultimate is yours')).toBeOnTheScreen();
  });

  it('leads on to the feature that was tapped', async () => {
    await renderApp('/upgrade?feature=places');
    await pressControl('button', 'Get Plus');

    await pressControl('button', 'Open Places');

    expect(screen).toHavePathname('/places');
  });

  it('shows the retry message after 4 s of a slow store, and buys nothing later', async () => {
    const phone = await renderApp('/upgrade');
    await screen.findByText('$2.99');
    phone.device.setState({ billingMode: 'slow' });

    await pressControl('button', 'Get Plus');
    await advanceTime(3900);
    expect(screen.queryByText(RETRY_MESSAGE)).not.toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.getByText(RETRY_MESSAGE)).toBeOnTheScreen();

    await advanceTime(20_000);
    expect(getTier(phone)).toBe('free');
    expect(phone.device.getState().ownedTier).toBe('free');
  });

  it.each([
    ['unreachable', RETRY_MESSAGE],
    ['unavailable', "Purchases aren't available"],
    ['pending', 'Payment pending'],
  ] as const)('leaves the tier unchanged when the store is %s', async (billingMode, message) => {
    const phone = await renderApp('/upgrade');
    await screen.findByText('$2.99');
    phone.device.setState({ billingMode });

    await pressControl('button', 'Get Plus');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getTier(phone)).toBe('free');
  });

  it('changes nothing and shows no error when it is refused', async () => {
    const phone = await renderApp('/upgrade', { device: { billingMode: 'refuse' } });

    await pressControl('button', 'Get Plus');

    expect(getTier(phone)).toBe('free');
    expect(screen.queryByText(/Couldn't|aren't available/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Plus' })).toBeEnabled();
  });

  it('has no timeout in the payment sheet', async () => {
    const phone = await renderApp('/upgrade');
    jest
      .spyOn(phone.app.services.billing, 'purchase')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 120_000, 'purchased')));

    await pressControl('button', 'Get Plus');
    await advanceTime(121_000);

    expect(getTier(phone)).toBe('plus');
  });

  it('blocks other requests while it is open', async () => {
    await renderApp('/upgrade', { device: { billingMode: 'slow' } });

    await pressControl('button', 'Get Plus');

    expect(screen.getByRole('button', { name: 'Get Ultimate' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  it('opens no payment sheet after Upgrade was closed', async () => {
    const phone = await renderApp('/upgrade');
    await screen.findByText('$2.99');
    jest
      .spyOn(phone.app.services.billing, 'getTiers')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 2000, [])));

    await pressControl('button', 'Get Plus');
    await pressControl('button', 'Close');
    await advanceTime(3000);

    expect(phone.device.getState().ownedTier).toBe('free');
  });
});

describe('Restore purchases', () => {
  it('sets the tier that the store account owns', async () => {
    const phone = await renderApp('/upgrade');
    phone.device.setState({ ownedTier: 'plus' });

    await pressControl('button', 'Restore purchases');

    expect(getTier(phone)).toBe('plus');
    expect(screen.getByText('Plus is restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderApp('/upgrade');

    await pressControl('button', 'Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it.each(['slow', 'unreachable'] as const)('keeps the tier when the store is %s', async (mode) => {
    const phone = await renderApp('/upgrade', { tier: 'plus' });
    phone.device.setState({ billingMode: mode, ownedTier: 'free' });

    await pressControl('button', 'Restore purchases');
    await advanceTime(10_000);

    expect(screen.getByText(RETRY_MESSAGE)).toBeOnTheScreen();
    expect(getTier(phone)).toBe('plus');
  });
});

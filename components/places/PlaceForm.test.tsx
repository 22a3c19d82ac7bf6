import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPermissions, INITIAL_DEVICE_STATE } from '@/dev/deviceState';
import type { PhoneSetup } from '@/dev/phoneSetup';
import { createPlace, getAppState } from '@/dev/testing/phoneHelpers';
import { renderApp } from '@/dev/testing/renderApp';
import { advanceTime, pressControl, typeText } from '@/dev/testing/userEvents';

const OFFICE = createPlace('office', { name: 'Office', lat: 1, keepEnabledNetworks: ['Staff'] });
const { lat, lng } = INITIAL_DEVICE_STATE.currentPosition;

async function openScreen(url: string, setup: PhoneSetup = {}) {
  const phone = await renderApp(url, { tier: 'plus', ...setup });
  await advanceTime(10);
  return phone;
}

function openOffice(setup: PhoneSetup = {}) {
  return openScreen('/place?id=office', { places: [OFFICE], ...setup });
}

describe('a new place', () => {
  it('is saved at the current fix, with a trimmed name and the defaults', async () => {
    const phone = await openScreen('/place');

    await typeText('Name', '  Home ');
    await pressControl('button', 'Save');

    expect(getAppState(phone).places).toMatchObject([
      { name: 'Home', lat, lng, radiusM: 150, wifiInside: 'on', keepEnabledNetworks: [] },
    ]);
  });

  it('closes its form without waiting for the engine pass', async () => {
    const phone = await openScreen('/places');
    await pressControl('button', 'Add current place');
    await typeText('Name', 'Home');
    jest.spyOn(phone.app.runtime.actions, 'savePlace').mockReturnValue(new Promise(() => {}));

    await pressControl('button', 'Save');

    expect(screen).toHavePathname('/places');
  });

  it('gets its own ID while the clock stands still', async () => {
    const phone = await openScreen('/places');

    for (const name of ['Home', 'Gym']) {
      await pressControl('button', 'Add current place');
      await typeText('Name', name);
      await pressControl('button', 'Save');
    }

    expect(getAppState(phone).places.map(({ name }) => name)).toEqual(['Home', 'Gym']);
  });

  it.each([
    ['   ', 'Give this place a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    const phone = await openScreen('/place');

    await typeText('Name', name);
    await pressControl('button', 'Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getAppState(phone).places).toEqual([]);
  });

  it('cannot be saved without a fix', async () => {
    await openScreen('/place', { device: { locationMode: 'noFix' } });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('offers a retry after 15 s without a fix, and keeps the typed name', async () => {
    const phone = await openScreen('/place', { device: { locationMode: 'noFix' } });
    await typeText('Name', 'Home');
    await advanceTime(14_900);
    expect(screen.getByText('Locating…')).toBeOnTheScreen();
    await advanceTime(200);
    phone.device.setState({ locationMode: 'working' });

    await pressControl('button', 'Try again');
    await pressControl('button', 'Save');

    expect(getAppState(phone).places).toMatchObject([{ name: 'Home' }]);
  });

  it('shows "Location off" when the request for a fix fails', async () => {
    await openScreen('/place', { device: { locationMode: 'failing' } });

    expect(screen.getByText('Location off')).toBeOnTheScreen();
  });

  it('warns about the accuracy of the fix until the radius covers it', async () => {
    await openScreen('/place', { device: { currentPosition: { lat, lng, accuracyM: 420 } } });
    expect(screen.getByText(/could be 420\sm out/)).toBeOnTheScreen();

    await act(async () => fireEvent(screen.getByLabelText('Radius'), 'valueChange', 450));

    expect(screen.queryByText(/could be 420\sm out/)).not.toBeOnTheScreen();
  });

  it('is refused by link too when there are 100 places', async () => {
    const places = Array.from({ length: 100 }, (_, index) => createPlace(`place-${index}`));
    await openScreen('/place', { places });

    expect(screen.getByText('You have 100 places')).toBeOnTheScreen();
  });
});

describe('a saved place', () => {
  it('keeps its ID and position through an edit', async () => {
    const phone = await openOffice();

    await pressControl('radio', 'Off here');
    await pressControl('button', 'Save');

    expect(getAppState(phone).places).toEqual([{ ...OFFICE, wifiInside: 'off' }]);
  });

  it('is deleted only after a confirmation', async () => {
    const phone = await openOffice();

    await pressControl('button', 'Delete place');
    expect(getAppState(phone).places).toEqual([OFFICE]);
    await pressControl('button', 'Delete');

    expect(getAppState(phone).places).toEqual([]);
  });

  it('asks before edits are discarded', async () => {
    await openOffice();
    await typeText('Name', 'Studio');

    await pressControl('button', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is reported as not found for an unknown ID', async () => {
    await openScreen('/place?id=missing');

    expect(screen.getByText('Place not found')).toBeOnTheScreen();
  });
});

describe('the network list', () => {
  it('adds the current network with one tap', async () => {
    const phone = await openOffice();

    await pressControl('button', 'Add “Home” (connected)');
    await pressControl('button', 'Save');

    expect(getAppState(phone).places[0]?.keepEnabledNetworks).toEqual(['Staff', 'Home']);
  });

  it('does not add a name that differs only in case or spaces', async () => {
    await openOffice();

    await typeText('Network name', ' STAFF ');
    await pressControl('button', 'Add network');

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
  });

  it('saves a typed name that was not added yet, trimmed', async () => {
    const phone = await openOffice();

    await typeText('Network name', ' Guest ');
    await pressControl('button', 'Save');

    expect(getAppState(phone).places[0]?.keepEnabledNetworks).toEqual(['Staff', 'Guest']);
  });

  it('removes a name', async () => {
    const phone = await openOffice();

    await pressControl('button', 'Remove Staff');
    await pressControl('button', 'Save');

    expect(getAppState(phone).places[0]?.keepEnabledNetworks).toEqual([]);
  });

  it('is unavailable without location permission', async () => {
    await openOffice({ device: { permissions: createPermissions('denied') } });

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Network name')).not.toBeOnTheScreen();
  });
});

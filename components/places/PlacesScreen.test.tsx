import { screen } from 'expo-router/testing-library';

import { createPermissions } from '@/dev/deviceState';
import type { PhoneSetup } from '@/dev/phoneSetup';
import { createPlace, getDevice } from '@/dev/testing/phoneHelpers';
import { renderApp } from '@/dev/testing/renderApp';
import { advanceTime, pressControl } from '@/dev/testing/userEvents';

const HOME = createPlace('home', { name: 'Home' });

async function openPlaces(setup: PhoneSetup) {
  const phone = await renderApp('/places', { tier: 'plus', ...setup });
  await advanceTime(10);
  return phone;
}

describe('Places', () => {
  it('marks only the place that the phone is in', async () => {
    await openPlaces({
      places: [HOME, createPlace('gym')],
      device: { placePositions: { home: true, gym: false } },
    });

    expect(screen.getByRole('button', { name: /You're here/ })).toHaveAccessibleName(/^Home/);
  });

  it.each([
    ['on', /off everywhere else/],
    ['off', /follows your profile everywhere else/],
  ] as const)('says what one "%s" place does elsewhere', async (wifiInside, expectedText) => {
    await openPlaces({ places: [{ ...HOME, wifiInside }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('warns that places do nothing while the WiFi rule is off', async () => {
    await openPlaces({ places: [HOME], rules: { wifi: { enabled: false } } });

    expect(screen.getByText('Your WiFi rule is off')).toBeOnTheScreen();
  });

  it('refuses the 101st place before locating', async () => {
    const places = Array.from({ length: 100 }, (_, index) => createPlace(`place-${index}`));
    await openPlaces({ places });

    await pressControl('button', 'Add current place');

    expect(screen.getByText(/^You have 100 places/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/places');
  });
});

describe('the first "Add current place"', () => {
  const permissions = createPermissions('undetermined');

  it('is not preceded by "Location off"', async () => {
    await openPlaces({ device: { permissions } });

    expect(screen.queryByText('Location off')).not.toBeOnTheScreen();
  });

  it('gives the reason before Android asks', async () => {
    const phone = await openPlaces({ device: { permissions } });

    await pressControl('button', 'Add current place');

    expect(screen.getByText('Places needs your location')).toBeOnTheScreen();
    expect(getDevice(phone).permissions.location).toBe('undetermined');
  });

  it('asks for foreground, then background location, and opens the form', async () => {
    const phone = await openPlaces({ device: { permissions } });
    const requestPermission = jest.spyOn(phone.app.services.permissions, 'requestPermission');

    await pressControl('button', 'Add current place');
    await pressControl('button', 'Continue');

    expect(requestPermission.mock.calls).toEqual([['location'], ['backgroundLocation']]);
    expect(screen).toHavePathnameWithParams('/place');
  });

  it('shows "Location off" after a denial, and does not ask for background location', async () => {
    const phone = await openPlaces({ device: { permissions, permissionAnswer: 'denied' } });

    await pressControl('button', 'Add current place');
    await pressControl('button', 'Continue');

    expect(screen.getByText('Location off')).toBeOnTheScreen();
    expect(getDevice(phone).permissions.backgroundLocation).toBe('undetermined');
  });
});

describe('"Location off"', () => {
  it('ends once the missing background permission is granted', async () => {
    const permissions = { ...createPermissions('granted'), backgroundLocation: 'denied' } as const;
    await openPlaces({ places: [HOME], device: { permissions } });

    await pressControl('button', 'Allow location');
    await pressControl('button', 'Continue');

    expect(screen.queryByText('Location off')).not.toBeOnTheScreen();
  });

  it('opens the location settings when both permissions are granted', async () => {
    const phone = await openPlaces({ places: [HOME], device: { locationMode: 'failing' } });

    await pressControl('button', 'Open settings');

    expect(getDevice(phone).openedSystemScreen).toBe('locationSettings');
  });

  it('ends when a retry registers the geofences', async () => {
    const phone = await openPlaces({ places: [HOME], device: { locationMode: 'failing' } });
    phone.device.setState({ locationMode: 'working' });

    await pressControl('button', 'Try again');

    expect(screen.queryByText('Location off')).not.toBeOnTheScreen();
    expect(getDevice(phone).geofenceIds).toEqual(['home']);
  });

  it('reports a retry that fails', async () => {
    await openPlaces({ places: [HOME], device: { locationMode: 'failing' } });

    await pressControl('button', 'Try again');

    expect(screen.getByText('Location is still off')).toBeOnTheScreen();
  });
});

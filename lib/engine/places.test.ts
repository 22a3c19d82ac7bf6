import { startPhone } from '@/dev/phoneSetup';
import {
  createPlace,
  getComponents,
  getDevice,
  getSummary,
  readLogLines,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';

const HOME = createPlace('home');
const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

function startPlacesPhone(places = [HOME], setup = {}) {
  return startPhone({ tier: 'plus', places, ...setup });
}

async function unlockWithFix(phone, distanceM, accuracyM, ageMs = 0) {
  await turnScreenOff(phone);
  const lat = HOME.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE;
  const lastKnownFix = { lat, lng: HOME.lng, accuracyM, epochMs: getDevice(phone).epochMs - ageMs };
  await phone.update({ lastKnownFix, screen: 'unlocked' });
}

it('switches nothing until there is a position', async () => {
  expect(getDevice(await startPlacesPhone()).commandCount).toBe(0);
});

it('turns WiFi off outside every "on" place, and on inside one', async () => {
  const phone = await startPlacesPhone([HOME, createPlace('office')]);
  await phone.setPlacePosition('home', false);
  await phone.setPlacePosition('office', true);
  expect(await readLogLines(phone, 'wifi')).toEqual(['off/place exit', 'on/place enter']);
});

it('turns WiFi off only inside an "off" place', async () => {
  const phone = await startPlacesPhone([createPlace('gym', { wifiInside: 'off' })]);
  await phone.setPlacePosition('gym', true);
  await phone.setPlacePosition('gym', false);
  expect(await readLogLines(phone, 'wifi')).toEqual(['off/place enter', 'restored/place exit']);
});

it('prefers an "on" place where places overlap', async () => {
  const phone = await startPlacesPhone([HOME, createPlace('gym', { wifiInside: 'off' })]);
  await phone.setPlacePosition('home', true);
  await phone.setPlacePosition('gym', true);
  expect(getComponents(phone).wifi).toBe('on');
});

it('keeps WiFi on a listed network, whatever its case and outer spaces', async () => {
  const phone = await startPlacesPhone([createPlace('home', { keepEnabledNetworks: [' HOME '] })]);
  await phone.setPlacePosition('home', false);
  expect(getComponents(phone).wifi).toBe('on');
});

describe('entering an "on" place', () => {
  it('turns on WiFi that the user had left off', async () => {
    const phone = await startPlacesPhone([HOME], { components: { wifi: 'off' } });
    await phone.setPlacePosition('home', true);
    expect(await readLogLines(phone, 'wifi')).toEqual(['on/place enter']);
  });

  it('leaves off WiFi that has a manual override, also after the override', async () => {
    const phone = await startPlacesPhone();
    await phone.applyManualChange({ wifi: 'off' });
    await phone.setPlacePosition('home', true);
    await turnScreenOff(phone);
    await phone.setScreenState('unlocked');
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('is not repeated by the events of a new registration', async () => {
    const phone = await startPlacesPhone();
    await phone.setPlacePosition('home', true);
    await phone.applyManualChange({ wifi: 'off' });
    await phone.runAction((actions) => actions.resumeComponent('wifi'));
    await phone.setPermissions({ location: 'denied' });
    await phone.setPermissions({ location: 'granted' });
    await phone.restartProcess();
    expect(getComponents(phone).wifi).toBe('off');
  });

  it('is implied by adding the current place', async () => {
    const phone = await startPlacesPhone();
    await phone.setPlacePosition('home', false);
    await phone.runAction((actions) => actions.savePlace(createPlace('office')));
    expect(getComponents(phone).wifi).toBe('on');
  });
});

describe('the last known fix at unlock', () => {
  it.each([
    ['finds an entry that the geofence missed', 100, 30, 0, 'on'],
    ['changes nothing when its accuracy circle crosses the edge', 100, 80, 0, 'off'],
    ['changes nothing when it is older than the last geofence event', 100, 30, 600_000, 'off'],
  ])('%s', async (_name, distanceM, accuracyM, ageMs, expectedState) => {
    const phone = await startPlacesPhone();
    await phone.setPlacePosition('home', false);
    await unlockWithFix(phone, distanceM, accuracyM, ageMs);
    expect(getComponents(phone).wifi).toBe(expectedState);
  });

  it('is used after the clock was set back', async () => {
    const phone = await startPlacesPhone();
    await phone.setPlacePosition('home', false);
    await phone.update({ epochMs: Date.parse('2027-01-01T00:00:00Z') });
    await unlockWithFix(phone, 100, 30);
    expect(getComponents(phone).wifi).toBe('on');
  });

  it('gives no first position while it is unclear for one place', async () => {
    const phone = await startPlacesPhone([HOME, createPlace('office', { lat: 49 })]);
    await unlockWithFix(phone, 100, 80);
    expect(getComponents(phone).wifi).toBe('on');
  });

  it('finds an exit that the geofence missed', async () => {
    const phone = await startPlacesPhone();
    await phone.setPlacePosition('home', true);
    await unlockWithFix(phone, 400, 50);
    expect(getComponents(phone).wifi).toBe('off');
  });
});

describe('without location', () => {
  it('falls back to the other rules when the permission is denied', async () => {
    const phone = await startPlacesPhone();
    await phone.setPlacePosition('home', false);
    await phone.setPermissions({ backgroundLocation: 'denied' });
    expect(await readLogLines(phone, 'wifi')).toEqual(['off/place exit', 'restored/location off']);
  });

  it('reports a failed registration as location off', async () => {
    const phone = await startPlacesPhone([HOME], { device: { locationMode: 'failing' } });
    expect(getSummary(phone).isLocationOff).toBe(true);
  });

  it('registers again after location was off between two passes', async () => {
    const phone = await startPlacesPhone();
    const setGeofences = jest.spyOn(phone.app.location, 'setGeofences');
    await Promise.all([
      phone.setPermissions({ location: 'denied' }),
      phone.setPermissions({ location: 'granted' }),
    ]);
    expect(setGeofences.mock.calls.map(([geofences]) => geofences.length)).toEqual([0, 1]);
  });

  it('repeats a failed registration at the next unlock', async () => {
    const phone = await startPlacesPhone([HOME], { device: { locationMode: 'failing' } });
    await phone.update({ locationMode: 'working', screen: 'off' });
    await phone.setScreenState('unlocked');
    expect(getDevice(phone).geofenceIds).toEqual(['home']);
  });
});

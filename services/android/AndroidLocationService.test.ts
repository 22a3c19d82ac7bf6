import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { AndroidLocationService } from './AndroidLocationService';

jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getTaskOptionsAsync: jest.fn(async () => null),
  isTaskRegisteredAsync: jest.fn(async () => true),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  LocationGeofencingEventType: { Enter: 1, Exit: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  startGeofencingAsync: jest.fn(),
}));

const HOME = { id: 'home', lat: 52.5, lng: 13.4, radiusM: 150 };
const HOME_REGION = { identifier: 'home', latitude: 52.5, longitude: 13.4, radius: 150 };
const service = new AndroidLocationService();

function createPosition(accuracy: number | null) {
  const coords = { latitude: 52.5, longitude: 13.4, accuracy };
  return { coords, timestamp: 1000 } as Location.LocationObject;
}

beforeEach(() => jest.clearAllMocks());

test('registers one region per place, under the name of the defined task', async () => {
  service.registerGeofenceTask();
  await service.setGeofences([HOME]);
  const [taskName] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  expect(Location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [HOME_REGION]);
});

describe('with a place registered by an earlier runtime', () => {
  beforeEach(() => {
    const regions = [{ ...HOME_REGION, notifyOnEnter: true, notifyOnExit: true }];
    jest.mocked(TaskManager.getTaskOptionsAsync).mockResolvedValueOnce({ regions });
  });

  test('the same place is not registered again', async () => {
    await service.setGeofences([HOME]);
    expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
  });

  test('a new radius replaces the registration', async () => {
    await service.setGeofences([{ ...HOME, radiusM: 300 }]);
    expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(1);
  });
});

test('registration rejects while location is switched off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  await expect(service.setGeofences([HOME])).rejects.toThrow('location is switched off');
});

test('an empty list unregisters the task', async () => {
  await service.setGeofences([]);
  expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [1, true],
  [2, false],
])('geofence event type %i reports isInside %s', async (eventType, isInside) => {
  const listener = jest.fn(async () => {});
  service.setGeofenceListener(listener);
  service.registerGeofenceTask();
  const [, task] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  const data = { eventType, region: { identifier: 'home' } };
  await task({ data, error: null } as TaskManager.TaskManagerTaskBody);
  expect(listener).toHaveBeenCalledWith({ placeId: 'home', isInside });
});

test('the current fix carries its accuracy and time', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(createPosition(12));
  const expected = { lat: 52.5, lng: 13.4, accuracyM: 12, epochMs: 1000 };
  await expect(service.getCurrentFix()).resolves.toEqual(expected);
});

test('a cached fix without an accuracy is ignored', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(createPosition(null));
  await expect(service.getLastKnownFix()).resolves.toBeNull();
});

test('the cached fix is null without the permission', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockRejectedValue(new Error('Not authorized'));
  await expect(service.getLastKnownFix()).resolves.toBeNull();
});

test.each([
  [{ ssid: 'Home' }, 'Home'],
  [{}, null],
])('the WiFi details %j give the name %s', async (details, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ type: 'wifi', details } as NetInfoState);
  await expect(service.getWifiNetworkName()).resolves.toBe(expected);
});

import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { AndroidNotifier } from './AndroidNotifier';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  registerTaskAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TEXT = { title: 'Title', body: 'Body' };
const TAP = 'expo.modules.notifications.actions.DEFAULT';

function createResponse(identifier: string, actionIdentifier: string, content: object) {
  const notification = { date: 1000, request: { identifier, content } };
  return { actionIdentifier, notification } as Notifications.NotificationResponse;
}

function createNotifier() {
  const openPanel = jest.fn(async () => {});
  const actionListener = jest.fn(async () => {});
  const notifier = new AndroidNotifier(openPanel);
  notifier.setActionListener(actionListener);
  notifier.registerResponseTask();
  const [, task] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  const [sendToListener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
    .lastCall!;
  const sendToTask = (data: unknown) => task({ data } as TaskManager.TaskManagerTaskBody);
  return { actionListener, notifier, openPanel, sendToListener, sendToTask };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['switchRequest', 'low'],
  ['failedRestore', 'high'],
] as const)('%s is posted on a channel of %s importance', async (kind, importance) => {
  await createNotifier().notifier.postNotice({ ...TEXT, kind, components: ['wifi'] });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    kind,
    expect.objectContaining({ importance }),
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: kind,
    content: { ...TEXT, data: { component: 'wifi' } },
    trigger: { channelId: kind },
  });
});

test('the training prompt has three buttons that leave the app closed', async () => {
  await createNotifier().notifier.postNotice({ ...TEXT, kind: 'trainingPrompt', packageId: 'a.b' });
  const [, buttons] = jest.mocked(Notifications.setNotificationCategoryAsync).mock.lastCall!;
  expect(buttons).toMatchObject(
    ['Always allow', 'Never', 'Just now'].map((buttonTitle) => ({
      buttonTitle,
      options: { opensAppToForeground: false },
    })),
  );
});

test('nothing is posted without the permission', async () => {
  const denial = { granted: false } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce(denial);
  await createNotifier().notifier.postNotice({ ...TEXT, kind: 'lowBattery' });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a prompt answered with the app closed reaches the listener', async () => {
  const { actionListener, sendToTask } = createNotifier();
  const content = { dataString: '{"packageId":"com.example.maps"}' };
  await sendToTask(createResponse('trainingPrompt', 'alwaysAllow', content));
  expect(actionListener).toHaveBeenCalledWith({
    type: 'answerPrompt',
    packageId: 'com.example.maps',
    answer: 'alwaysAllow',
  });
});

test('a button that reaches both the task and the listener is handled once', async () => {
  const { actionListener, sendToListener, sendToTask } = createNotifier();
  const response = createResponse('lowBattery', 'stayConnected', { data: {} });
  sendToListener(response);
  await sendToTask(response);
  expect(actionListener.mock.calls).toEqual([[{ type: 'stayConnected' }]]);
});

test('a button dismisses its notification', async () => {
  await createNotifier().sendToTask(createResponse('lowBattery', 'stayConnected', {}));
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('lowBattery');
});

test("the tap that launched the app opens the component's panel", () => {
  const response = createResponse('failedRestore', TAP, { data: { component: 'mobileData' } });
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
  expect(createNotifier().openPanel).toHaveBeenCalledWith('mobileData');
});

test('a tap on the training prompt is not an answer', async () => {
  const { actionListener, sendToTask } = createNotifier();
  await sendToTask(createResponse('trainingPrompt', TAP, { data: { packageId: 'a.b' } }));
  expect(actionListener).not.toHaveBeenCalled();
});

import { jest } from '@jest/globals';
import { AppState, type AppStateEvent, type AppStateStatus } from 'react-native';

type Listener = (state: AppStateStatus) => unknown;

/** Replaces AppState's events. The result sends one, and waits for its listeners. */
export function mockAppStateEvents(): (
  event: AppStateEvent,
  state: AppStateStatus,
) => Promise<void> {
  const subscriptions = new Set<{ event: AppStateEvent; listener: Listener }>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    const subscription = { event, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  });
  return async (event, state) => {
    AppState.currentState = state;
    const matches = [...subscriptions].filter((subscription) => subscription.event === event);
    await Promise.all(matches.map(({ listener }) => listener(state)));
  };
}

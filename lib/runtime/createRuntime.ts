import { Database } from '@/lib/store/Database';
import type { Services } from '@/services/Services';

import { createActions } from './createActions';
import { PassQueue } from './PassQueue';
import { PassRunner } from './PassRunner';
import type { Runtime } from './Runtime';

/** Connects the engine to `services` and starts its first pass. Call it once per process. */
export function createRuntime(services: Services): Runtime {
  const database = new Database(services.storage);
  const runner = new PassRunner(services, database);
  const queue = new PassQueue(runner, database);
  const actions = createActions(services.system, database, queue, runner.geofences);
  const firstPass = queue.requestPass().then(() => database.store.setState({ isReady: true }));

  services.system.setChangeListener(() => queue.requestPass());
  services.location.setGeofenceListener((event) =>
    queue.requestPass({ type: 'geofence', ...event }),
  );
  services.notifier.setActionListener(async (action) => {
    // The button may be what started this process, before the stored prompt is loaded.
    await firstPass;
    if (action.type === 'stayConnected') await actions.stayConnected();
    else await actions.answerPrompt(action.packageId, action.answer);
  });

  return { store: database.store, actions };
}

import { Database } from '@/lib/store/Database';
import type { LogEvent } from '@/types/log';

import type { FakePhone } from './FakePhone';

/** Returns the log as the Log screen would list it, oldest first. A dead process has it on disk. */
export async function readLog(phone: FakePhone): Promise<LogEvent[]> {
  if (phone.app.process.isAlive) {
    await phone.runAction((actions) => actions.loadHistory());
    return phone.app.runtime.store.getState().log ?? [];
  }
  const database = new Database(phone.disk);
  await database.load();
  await database.history.show();
  return database.store.getState().log ?? [];
}

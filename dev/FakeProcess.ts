let processCount = 0;

/** The lifetime of one app process: its running tasks, and its sudden death. */
export class FakeProcess {
  readonly id = (processCount += 1);
  isAlive = true;
  private readonly tasks = new Set<Promise<unknown>>();
  private readonly taskAborters = new Set<() => void>();

  /** `onCall` runs before each guarded service call, and may kill the process. */
  constructor(private readonly onCall: (methodName: string) => void) {}

  /** Returns `service` as this process sees it: after its death, no call runs or returns. */
  guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]): unknown => {
          if (this.isAlive) this.onCall(String(name));
          return this.isAlive ? member.apply(target, parameters) : new Promise(() => {});
        };
      },
    });
  }

  /** Makes `waitUntilIdle` wait for `task`, or for the death of the process. */
  trackTask(task: Promise<unknown>): void {
    if (!this.isAlive) return;
    const trackedTask = new Promise((resolve, reject) => {
      const abort = (): void => resolve(undefined);
      this.taskAborters.add(abort);
      task.then(resolve, reject).finally(() => this.taskAborters.delete(abort));
    });
    this.tasks.add(trackedTask);
  }

  /** Rejects with the error of a task that failed. */
  async waitUntilIdle(): Promise<void> {
    for (const task of this.tasks) await task.finally(() => this.tasks.delete(task));
  }

  kill(): void {
    this.isAlive = false;
    for (const abort of this.taskAborters) abort();
  }
}

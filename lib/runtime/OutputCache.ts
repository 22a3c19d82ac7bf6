/** Remembers what the phone was last told, so that a pass repeats nothing that is unchanged. */
export class OutputCache {
  private readonly sentValues = new Map<string, string>();

  /**
   * Calls `send` if `value` differs from the last one sent as `name`. A failure is logged and not
   * remembered, so the next pass tries again.
   */
  async sendIfChanged(name: string, value: unknown, send: () => Promise<void>): Promise<void> {
    const text = JSON.stringify(value);
    if (this.sentValues.get(name) === text) return;
    try {
      await send();
      this.sentValues.set(name, text);
    } catch (error) {
      console.error(`Sending output "${name}" failed`, error);
    }
  }
}

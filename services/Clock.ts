export interface Clock {
  getEpochMs(): number;
  /** The phone's 12 or 24-hour setting. */
  is24HourFormat(): boolean;
}

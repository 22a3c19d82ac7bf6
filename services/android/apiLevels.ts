/** The API level at which each Android version starts. */
export const ApiLevel = {
  android8: 26,
  android10: 29,
  android11: 30,
  android12: 31,
  android13: 33,
} as const;

function formatHoursAndMinutes(hours: number, minutes: number, is24Hour: boolean): string {
  const paddedMinutes = String(minutes).padStart(2, '0');
  if (is24Hour) return `${String(hours).padStart(2, '0')}:${paddedMinutes}`;
  return `${hours % 12 || 12}:${paddedMinutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Formats the local time of `epochMs` as "14:05" or "2:05 PM". */
export function formatClockTime(epochMs: number, is24Hour: boolean): string {
  const date = new Date(epochMs);
  return formatHoursAndMinutes(date.getHours(), date.getMinutes(), is24Hour);
}

/** Formats `timeOfDay` ("HH:mm") as "14:05" or "2:05 PM". */
export function formatTimeOfDay(timeOfDay: string, is24Hour: boolean): string {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return formatHoursAndMinutes(hours, minutes, is24Hour);
}

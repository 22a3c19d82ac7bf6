import { getEventReasonText, getEventTitle } from './eventText';

describe('log event text', () => {
  it.each([
    ['mobileData', 'off', 'screen-off', 'Mobile data off', 'screen-off'],
    ['cpu', 'lowered', 'idle', 'CPU lowered', 'idle'],
    ['wifi', 'skipped', 'manual', 'WiFi set by you', 'skipped: manual'],
    ['wifi', 'skipped', 'needs user', 'WiFi needs your tap', 'skipped: needs user'],
    ['wifi', 'skipped', 'call', 'WiFi left on', 'skipped: call'],
    ['wifi', 'skipped', 'hotspot', 'WiFi left as is', 'skipped: hotspot'],
    ['cpu', 'skipped', 'audio', 'CPU left as is', 'skipped: audio'],
  ] as const)('words %s %s for %s', (component, action, reason, expectedTitle, expectedReason) => {
    const event = { component, action, reason };
    expect(getEventTitle(event)).toBe(expectedTitle);
    expect(getEventReasonText(event)).toBe(expectedReason);
  });
});

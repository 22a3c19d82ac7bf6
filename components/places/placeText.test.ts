import { formatCoordinates, formatDistance } from './placeText';

describe('formatDistance', () => {
  it.each([
    [19.6, '20\u00a0m'],
    [999.6, '1\u00a0km'],
    [1250, '1.25\u00a0km'],
  ])('formats %d metres', (meters, expectedText) => {
    expect(formatDistance(meters)).toBe(expectedText);
  });
});

describe('formatCoordinates', () => {
  it('writes negative degrees as south and west', () => {
    expect(formatCoordinates({ lat: -33.4489, lng: -70.6693 })).toBe(
      '33.4489°\u00a0S, 70.6693°\u00a0W',
    );
  });
});

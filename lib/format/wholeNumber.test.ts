import { range } from 'es-toolkit/math';

import { parseWholeNumber } from './wholeNumber';

describe('parseWholeNumber', () => {
  it.each([
    ['surrounding spaces', ' 120 '],
    ['inner and no-break spaces', '1 2\u00a00'],
    ['leading zeros', '00120'],
    ['direction marks', '\u200f١٢٠\u200e'],
    ['Persian digits', '۱۲۰'],
    ['Devanagari digits', '१२०'],
    ['full-width digits', '１２０'],
    ['mixed scripts', '1২๐'],
  ])('reads %s', (_, text) => {
    expect(parseWholeNumber(text)).toBe(120);
  });

  it('reads the digits of every decimal numbering system', () => {
    const numberingSystems = Intl.supportedValuesOf('numberingSystem').filter(
      (name) => name !== 'hanidec',
    );

    for (const numberingSystem of numberingSystems) {
      const { format } = new Intl.NumberFormat('en', { numberingSystem });
      expect(range(10).map((digit) => parseWholeNumber(format(digit)))).toEqual(range(10));
    }
  });

  it.each(['', '  ', '1.5', '1,5', '-3', '+3', 'abc', '1e2', '0x10', '²'])(
    'refuses "%s"',
    (text) => {
      expect(parseWholeNumber(text)).toBeNaN();
    },
  );
});

const DECIMAL_DIGIT = /\p{Nd}/u;
/** Spaces, and invisible characters such as the direction marks that right-to-left keyboards add. */
const IGNORED_CHARACTERS = /[\s\p{Cf}]/gu;

/** Unicode encodes each script's digits as ten consecutive code points, and some sets are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Parses `text` as decimal digits of any script. Returns NaN if it is empty or holds anything else. */
export function parseWholeNumber(text: string): number {
  const characters = Array.from(text.replace(IGNORED_CHARACTERS, ''));
  const isWholeNumber =
    characters.length > 0 && characters.every((character) => DECIMAL_DIGIT.test(character));
  return isWholeNumber ? Number(characters.map(getDigitValue).join('')) : NaN;
}

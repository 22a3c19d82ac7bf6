import { useWindowDimensions } from 'react-native';

/** The phone's text size setting. Multiply a `flexBasis` by it, so that a row wraps for large text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** `compact` on a small phone, or where large text leaves as little room. */
export function useHeightClass(): 'compact' | 'regular' {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT ? 'compact' : 'regular';
}

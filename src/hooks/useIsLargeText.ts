import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_PICTURE_BESIDE_HEADING = 240;

/** True when text is so enlarged that a picture beside a heading would break its words. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_PICTURE_BESIDE_HEADING;
}

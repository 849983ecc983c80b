import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, and on any phone with a large system font scale. */
export const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};

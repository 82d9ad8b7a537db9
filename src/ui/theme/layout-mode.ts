import { useWindowDimensions } from 'react-native';

/** `compact` drops decoration and padding. `stacked` also puts below each other what would share a row. */
type LayoutMode = 'regular' | 'compact' | 'stacked';

const MIN_REGULAR_WIDTH = 350;
const MIN_COMPACT_WIDTH = 270;

/** Large text counts as a narrower window. */
export function useLayoutMode(): LayoutMode {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return scaledWidth >= MIN_COMPACT_WIDTH ? 'compact' : 'stacked';
}

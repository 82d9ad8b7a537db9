import { createContext, use } from 'react';
import type { ScaledSize } from 'react-native';

/** `compact` drops decoration and padding. `stacked` also puts below each other what would share a row. */
type LayoutMode = 'regular' | 'compact' | 'stacked';

const MIN_REGULAR_WIDTH = 350;
const MIN_COMPACT_WIDTH = 270;

export const LayoutModeContext = createContext<LayoutMode>('regular');

export function useLayoutMode(): LayoutMode {
  return use(LayoutModeContext);
}

/** Large text counts as a narrower window. */
export function getLayoutMode({ width, fontScale }: ScaledSize): LayoutMode {
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return scaledWidth >= MIN_COMPACT_WIDTH ? 'compact' : 'stacked';
}

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width and its `onLayout` handler. A covered screen reports 0, which is ignored. */
export function useLayoutWidth(initialWidth = 0): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}

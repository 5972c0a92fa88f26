import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, once it has been laid out. A view that is hidden for a while keeps its last one. */
export function useWidth() {
  const [width, setWidth] = useState<number>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  };
  return { width, onLayout };
}

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is laid out, and the `onLayout` that measures it. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen measures 0 in a browser.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setWidth(last => nativeEvent.layout.width || last);
  return [width, onLayout] as const;
}

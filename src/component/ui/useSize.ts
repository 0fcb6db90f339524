import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, and the `onLayout` that measures it. A hidden view keeps the size that it last had. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) => {
      if (width > 0) setSize(old => (old.width === width && old.height === height ? old : { width, height }));
    },
    [],
  );
  return [size, onLayout];
}

import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function measureSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }

  return [size, measureSize];
}

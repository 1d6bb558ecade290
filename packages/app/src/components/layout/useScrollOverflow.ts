import { useState } from "react";
import type { ScrollViewProps } from "react-native";
import { SPACING } from "../../theme/tokens";
import { useMeasuredSize } from "./useMeasuredSize";

/** An overflow up to this height hides only the content's bottom padding. */
const OVERFLOW_TOLERANCE = SPACING.sm;

interface ScrollOverflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, "onLayout" | "onContentSizeChange">;
}

/** Reports whether the ScrollView that receives `scrollViewProps` is shorter than its content. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewSize, measureView] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: viewSize !== null && contentHeight > viewSize.height + OVERFLOW_TOLERANCE,
    scrollViewProps: {
      onLayout: measureView,
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}

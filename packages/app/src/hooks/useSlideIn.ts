import { useMemo } from "react";
import { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

const SLIDE_DURATION_MS = 180;

/** Returns a style that slides an Animated.View in from `offsetY` on mount; null with reduced motion. */
export function useSlideIn(offsetY: number): CSSAnimationProperties | null {
  const isMotionReduced = useReducedMotion();
  const animation = useMemo(
    (): CSSAnimationProperties => ({
      animationName: {
        from: { transform: [{ translateY: offsetY }] },
        to: { transform: [{ translateY: 0 }] },
      },
      animationDuration: SLIDE_DURATION_MS,
      animationTimingFunction: "ease-out",
    }),
    [offsetY],
  );
  return isMotionReduced ? null : animation;
}

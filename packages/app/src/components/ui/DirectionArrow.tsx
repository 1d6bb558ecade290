import { computeRotationDeg } from "@slipface/shared/geo";
import { useEffect, useRef, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/colors";

const ROTATION_DURATION_MS = 300;

/** Rotates its children to `rotationDeg` the short way around. With reduced motion it jumps. */
export function RotatingView({
  rotationDeg,
  children,
}: {
  rotationDeg: number;
  children: ReactNode;
}): ReactNode {
  const unwrappedDegRef = useRef(rotationDeg);
  const animatedDeg = useSharedValue(rotationDeg);

  useEffect(() => {
    unwrappedDegRef.current += computeRotationDeg(unwrappedDegRef.current, rotationDeg);
    animatedDeg.set(withTiming(unwrappedDegRef.current, { duration: ROTATION_DURATION_MS }));
  }, [animatedDeg, rotationDeg]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${animatedDeg.get()}deg` }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

interface DirectionArrowProps {
  /** Clockwise from the top of the screen. */
  rotationDeg: number;
  size: number;
  color?: ColorName;
}

export function DirectionArrow({
  rotationDeg,
  size,
  color = "primary",
}: DirectionArrowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RotatingView rotationDeg={rotationDeg}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {/* Longer than wide, so that the tip cannot be mistaken for a wing at a glance. */}
        <Path
          d="M0 -46 L27 37 L0 21 L-27 37 Z"
          fill={colors[color]}
          stroke={colors[color]}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      </Svg>
    </RotatingView>
  );
}

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAP_COLORS } from "../styles";

interface DiscProps {
  diameter: number;
  /** The side of the transparent square around the disc, which holds its shadow and takes taps. */
  frameSize: number;
  color: string;
  children?: ReactNode;
}

/** The outlined circle of a pin, a cluster or the rider. An empty one has a thicker outline. */
export function Disc({ diameter, frameSize, color, children }: DiscProps): ReactElement {
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    borderWidth: children ? 2 : 3,
    backgroundColor: color,
  };
  return (
    <View style={[styles.centered, { width: frameSize, height: frameSize }]}>
      <View style={[styles.centered, styles.circle, circleStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  circle: { borderColor: MAP_COLORS.outline, boxShadow: "0 1px 3px rgba(15, 23, 42, 0.4)" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useTheme } from "../../providers/ThemeProvider";

const PLOT_HEIGHT = 32;
const DOT_RADIUS = 4;
/** Keeps a change of a degree or two from filling the whole plot. */
const MIN_RANGE_F = 10;

interface TemperatureCurveProps {
  temperaturesF: readonly number[];
  columnWidth: number;
}

/** A line through one labeled point for each column. */
export function TemperatureCurve({ temperaturesF, columnWidth }: TemperatureCurveProps): ReactNode {
  const { colors } = useTheme();
  const { formatTemperature } = useFormatter();
  const maxF = Math.max(...temperaturesF);
  const rangeF = Math.max(MIN_RANGE_F, maxF - Math.min(...temperaturesF));
  const points = temperaturesF.map((tempF, columnIndex) => ({
    tempF,
    x: (columnIndex + 0.5) * columnWidth,
    y: DOT_RADIUS + ((maxF - tempF) / rangeF) * PLOT_HEIGHT,
  }));
  return (
    <View aria-hidden>
      <View style={styles.labels}>
        {points.map(({ tempF, x, y }) => (
          <Text
            key={x}
            variant="bodyStrong"
            align="center"
            style={{ width: columnWidth, top: y - 2 * DOT_RADIUS }}
          >
            {formatTemperature(tempF).value}°
          </Text>
        ))}
      </View>
      <Svg width={points.length * columnWidth} height={PLOT_HEIGHT + 2 * DOT_RADIUS}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={colors.warning}
          strokeWidth={3}
        />
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={colors.warning} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: "row" } });

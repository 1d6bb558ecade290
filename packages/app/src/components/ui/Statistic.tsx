import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SPACING } from "../../theme/tokens";
import { FigureText, type FigureTextProps } from "./FigureText";
import { Text } from "./Text";

interface StatisticProps extends FigureTextProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** An upper-case label over a figure, read as one element: "Distance, 1.2 miles". */
export function Statistic({ label, style, ...figureProps }: StatisticProps): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${figureProps.figure.spoken}`} style={style}>
      <Text variant="label" color="mutedText">
        {label}
      </Text>
      <FigureText {...figureProps} />
    </View>
  );
}

/** Spreads statistics across a line, and wraps them when they do not fit. */
export function StatisticRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: SPACING.md },
});

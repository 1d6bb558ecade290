import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children);
  // A common minimum makes the buttons equally wide unless a label needs more.
  const minWidth = `${Math.floor(90 / buttons.length)}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(buttons, (button) => (
        <View style={[styles.cell, { minWidth }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});

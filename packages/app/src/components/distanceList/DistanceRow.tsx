import type { LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/tokens";
import { DistanceLabel } from "../location/DistanceLabel";
import { Card, Touchable } from "../ui";

interface DistanceRowProps {
  position: LatLon;
  leading: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A card that ends with the live distance to `position`. */
export function DistanceRow({ position, leading, onPress, children }: DistanceRowProps): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        {leading}
        <View style={styles.text}>
          {children}
          {hasLargeText && <DistanceLabel isInline position={position} />}
        </View>
        {!hasLargeText && <DistanceLabel position={position} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});

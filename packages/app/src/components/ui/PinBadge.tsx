import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PIN_COLORS } from "../../theme/colors";
import { RADIUS } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";

interface PinBadgeProps {
  icon: IconName;
  color: string;
  size?: number;
}

/** A map pin's disc, for lists and legends. */
export function PinBadge({ icon, color, size = 32 }: PinBadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} fixedColor={PIN_COLORS.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});

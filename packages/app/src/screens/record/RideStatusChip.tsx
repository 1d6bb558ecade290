import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useRideStatus } from "../../components/recording/useRideStatus";
import { Card, Icon, Text } from "../../components/ui";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../providers/ThemeProvider";
import { TONES } from "../../theme/colors";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";

export function RideStatusChip(): ReactNode {
  const { colors } = useTheme();
  const rideStatus = useRideStatus();
  useAnnouncement(rideStatus?.title ?? null);
  if (!rideStatus) return null;

  const { background, foreground } = TONES[rideStatus.tone];
  return (
    <Card isFloating style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon name={rideStatus.icon} size={20} color={foreground} />
      <Text variant="button" color={foreground} style={styles.label}>
        {rideStatus.title} · {rideStatus.elapsedTime}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: TOUCH_SIZE.regular,
    marginRight: "auto",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  label: { fontVariant: ["tabular-nums"] },
});

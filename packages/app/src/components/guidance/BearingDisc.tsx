import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHeading } from "../../hooks/useHeading";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS } from "../../theme/tokens";
import { DirectionArrow, Icon, type IconName } from "../ui";

interface BearingDiscProps {
  /** Null shows `icon` instead of the arrow. */
  bearingDeg: number | null;
  icon: IconName;
  isStale: boolean;
  size?: number;
}

/** A green disc whose arrow points along `bearingDeg` relative to the rider's heading, or north-up without one. */
export function BearingDisc({ bearingDeg, icon, isStale, size = 44 }: BearingDiscProps): ReactNode {
  const { colors } = useTheme();
  const heading = useHeading();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: isStale ? colors.mutedText : colors.primary },
      ]}
    >
      {bearingDeg === null ? (
        <Icon name={icon} size={size * 0.55} color="onPrimary" />
      ) : (
        <DirectionArrow
          rotationDeg={bearingDeg - (heading?.headingDeg ?? 0)}
          size={size * 0.62}
          color="onPrimary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});

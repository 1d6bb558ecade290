import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { stopGuidance } from "../../services/guidance/guidanceService";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Button, Card, Text, Touchable } from "../ui";

interface GuidanceBarFrameProps {
  /** A BearingDisc. */
  disc: ReactNode;
  targetName: string;
  /** Turns Stop into Done. */
  isFinished: boolean;
  accessibilityLabel: string;
  onOpen: () => void;
  /** The figures below the name. */
  children: ReactNode;
}

/** The bar at the top of the map during guidance or following. */
export function GuidanceBarFrame({
  disc,
  targetName,
  isFinished,
  accessibilityLabel,
  onOpen,
  children,
}: GuidanceBarFrameProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Card isFloating style={styles.bar}>
      <Touchable aria-label={accessibilityLabel} onPress={onOpen} style={styles.summary}>
        {disc}
        <View style={styles.text}>
          <Text variant="captionStrong" color="mutedText" numberOfLines={1}>
            {targetName}
          </Text>
          <View style={styles.figures}>{children}</View>
        </View>
      </Touchable>
      <Button
        label={isFinished ? t("common.done") : t("common.stop")}
        accessibilityLabel={isFinished ? undefined : t("guidance.stop")}
        variant={isFinished ? "primary" : "secondaryDanger"}
        onPress={() => void stopGuidance(services)}
        style={styles.stopButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.panel },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  stopButton: { minWidth: 72, margin: SPACING.sm, marginLeft: 0 },
});

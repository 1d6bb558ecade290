import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GpsPill } from "../location/GpsPill";
import { Button } from "../ui";
import { useFix } from "../../hooks/useFix";
import { OverlayFontScale } from "../../providers/ThemeProvider";
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";

/** The bottom padding that lets a list's last row scroll clear of ListStatus. */
export const LIST_STATUS_CLEARANCE = TOUCH_SIZE.regular + SPACING.xl;

function GpsWarning(): ReactNode {
  const { fix, isStale } = useFix();
  if (fix && !isStale) return null;
  return (
    <View style={styles.pill}>
      <GpsPill />
    </View>
  );
}

interface ListStatusProps {
  canSort: boolean;
  onSort: () => void;
}

/** Says why distances are missing or gray, and offers a new sort. It floats, so that it moves no row. */
export function ListStatus({ canSort, onSort }: ListStatusProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <OverlayFontScale>
        {canSort && (
          <Button
            isFloating
            size="regular"
            icon="sort-ascending"
            label={t("places.sortByDistance")}
            onPress={onSort}
          />
        )}
        <GpsWarning />
      </OverlayFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    right: 0,
    bottom: SPACING.md,
    left: 0,
    alignItems: "center",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  pill: { borderRadius: RADIUS.panel, boxShadow: FLOATING_SHADOW, pointerEvents: "none" },
});

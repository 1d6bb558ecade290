import { normalizeDegrees } from "@slipface/shared/geo";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DirectionArrow, Icon, RotatingView } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { CompassRing } from "./CompassRing";

const MIN_DIAL_SIZE = 150;
const MAX_DIAL_SIZE = 420;
const ARROW_SIZE_RATIO = 0.72;

interface ArrowProps {
  bearingDeg: number;
  /** Null draws the dial north-up. */
  headingDeg: number | null;
  isStale: boolean;
  size: number;
}

function GuidanceArrow({ bearingDeg, headingDeg, isStale, size }: ArrowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDirection } = useFormatter();
  const rotationDeg = normalizeDegrees(bearingDeg - (headingDeg ?? 0));
  const label =
    headingDeg === null
      ? t("guidance.arrowNorthUp", { direction: formatDirection(bearingDeg) })
      : t("guidance.arrow", { hour: Math.round(rotationDeg / 30) || 12 });
  return (
    <View accessible role="img" aria-label={label}>
      <DirectionArrow
        rotationDeg={rotationDeg}
        size={size}
        color={isStale ? "mutedText" : "primary"}
      />
    </View>
  );
}

interface GuidanceDialProps extends Pick<ArrowProps, "headingDeg" | "isStale"> {
  /** Null without a fix. */
  bearingDeg: number | null;
  hasArrived: boolean;
}

/** The large arrow inside a compass rose, as big as the free space allows. */
export function GuidanceDial({
  bearingDeg,
  headingDeg,
  isStale,
  hasArrived,
}: GuidanceDialProps): ReactNode {
  const [size, setSize] = useState(MIN_DIAL_SIZE);
  return (
    <View
      style={styles.dial}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_DIAL_SIZE))
      }
    >
      <View aria-hidden style={styles.layer}>
        <RotatingView rotationDeg={-(headingDeg ?? 0)}>
          <CompassRing size={size} />
        </RotatingView>
      </View>
      <View style={styles.layer}>
        {bearingDeg === null || hasArrived ? (
          <Icon
            name={hasArrived ? "check-circle" : "crosshairs"}
            size={Math.max(MIN_DIAL_SIZE, size) / 2}
            color={hasArrived ? "primary" : "mutedText"}
          />
        ) : (
          <GuidanceArrow
            bearingDeg={bearingDeg}
            headingDeg={headingDeg}
            isStale={isStale}
            size={size * ARROW_SIZE_RATIO}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, minWidth: MIN_DIAL_SIZE, minHeight: MIN_DIAL_SIZE, overflow: "hidden" },
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});

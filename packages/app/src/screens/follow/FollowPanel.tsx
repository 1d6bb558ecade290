import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FollowDisc } from "../../components/following/FollowDisc";
import { CrossingNotices } from "../../components/guidance/CrossingNotices";
import { GpsPill } from "../../components/location/GpsPill";
import { LocationAccessNotice } from "../../components/location/LocationAccessNotice";
import { Notice, Pill, PillRow, ProgressBar, Text } from "../../components/ui";
import { useHeading } from "../../hooks/useHeading";
import { useLayout } from "../../hooks/useLayout";
import { OverlayFontScale } from "../../providers/ThemeProvider";
import type { FollowReadout } from "../../services/following/selectFollowReadout";
import { SPACING } from "../../theme/tokens";
import { FollowFigures } from "./FollowFigures";

/** Below this width, in points, the GPS pill wraps under the title. */
const MIN_TITLE_WIDTH = 160;
const DISC_SIZE = { phone: 72, tablet: 240 };

/** Says so when the arrow is not relative to the direction that the rider faces now. */
function HeadingWarning(): ReactNode {
  const { t } = useTranslation();
  const source = useHeading()?.source ?? "none";
  if (source === "course" || source === "compass") return null;
  return (
    <PillRow>
      <Pill icon="compass-off-outline" label={t(`guidance.heading.${source}`)} tone="warningTint" />
    </PillRow>
  );
}

export function FollowPanel({ readout }: { readout: FollowReadout }): ReactNode {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const isTablet = isWide && !isShort;
  const { name, direction, completedM, remainingM, steeringTarget, isFinished, isOnGap } = readout;
  return (
    <OverlayFontScale>
      <View style={styles.header}>
        <View accessible role="heading" style={styles.title}>
          <Text variant="label" color="mutedText">
            {t(`following.direction.${direction}`)}
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
        </View>
        <GpsPill />
      </View>
      {isTablet && (
        <View style={styles.tabletDisc}>
          <FollowDisc readout={readout} size={DISC_SIZE.tablet} />
        </View>
      )}
      <View style={styles.readout}>
        {!isTablet && <FollowDisc readout={readout} size={DISC_SIZE.phone} />}
        <View style={styles.fill}>
          {isFinished ? (
            <>
              <Text variant="title">{t(`following.finished.${direction}`)}</Text>
              <Text variant="caption" color="mutedText">
                {t("following.finishedMessage")}
              </Text>
            </>
          ) : (
            <FollowFigures readout={readout} />
          )}
        </View>
      </View>
      <ProgressBar
        fraction={completedM / (completedM + remainingM)}
        label={t("following.progress")}
        color={isFinished ? "primary" : "rider"}
      />
      {steeringTarget && <CrossingNotices destination={steeringTarget.position} />}
      {isOnGap && (
        <Notice isAlert title={t("following.gapTitle")} message={t("following.gapMessage")} />
      )}
      {steeringTarget && <HeadingWarning />}
      <LocationAccessNotice />
    </OverlayFontScale>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH },
  readout: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  tabletDisc: { alignItems: "center", paddingVertical: SPACING.xxl },
  fill: { flex: 1 },
});

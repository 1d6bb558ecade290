import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CrossingNotices } from "../../components/guidance/CrossingNotices";
import { Screen, ScreenFooter, TopOverlay } from "../../components/layout";
import { SidePane } from "../../components/layout/SidePane";
import { RiderCenteredMap } from "../../components/map/ActivityMap";
import { Button, ButtonRow, EmptyState } from "../../components/ui";
import { useDestination, useHasArrived } from "../../hooks/useDestination";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { navigateToMap } from "../../navigation/navigate";
import { OverlayFontScale, useTheme } from "../../providers/ThemeProvider";
import { stopGuidance } from "../../services/guidance/guidanceService";
import { SPACING } from "../../theme/tokens";
import { GuidancePanel } from "./GuidancePanel";

function GuidanceButtons(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasArrived = useHasArrived();

  function handleStop(): void {
    navigateToMap();
    void stopGuidance(services);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="map-outline"
        label={t("common.tabs.map")}
        onPress={navigateToMap}
      />
      {hasArrived ? (
        <Button icon="check-bold" label={t("common.done")} onPress={handleStop} />
      ) : (
        <Button
          variant="secondaryDanger"
          icon="stop"
          label={t("common.stop")}
          onPress={handleStop}
        />
      )}
    </ButtonRow>
  );
}

export function GuidanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isWide, isShort, panelWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const destination = useDestination();

  if (!destination) {
    return (
      <Screen title={t("guidance.title")}>
        <EmptyState
          icon="navigation-outline"
          title={t("guidance.emptyTitle")}
          message={t("guidance.emptyMessage")}
        >
          <Button label={t("common.openMap")} onPress={navigateToMap} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View
        style={[
          { paddingTop: insets.top, paddingLeft: insets.left },
          isWide ? { width: panelWidth + insets.left } : styles.fill,
        ]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <OverlayFontScale>
            <GuidancePanel destination={destination} />
          </OverlayFontScale>
        </ScrollView>
        <ScreenFooter>
          <GuidanceButtons />
        </ScreenFooter>
      </View>
      {isWide && (
        <SidePane>
          <RiderCenteredMap />
          {isShort && (
            <TopOverlay>
              <CrossingNotices isCompact destination={destination} />
            </TopOverlay>
          )}
        </SidePane>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

import { HOUR_MS } from "@slipface/shared/units";
import type { WeatherAlert, WeatherView } from "@slipface/shared/weather";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Notice, Pill, PillRow, Touchable } from "../../components/ui";
import { TONES } from "../../theme/colors";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { AlertSheet } from "./AlertSheet";
import { formatAlertPeriod } from "./weatherTimes";

/** Older data cannot support the statement that there are no alerts. */
const MAX_NO_ALERTS_AGE_MS = HOUR_MS;

function AlertButton({ alert, nowMs }: { alert: WeatherAlert; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const tone =
    alert.severity === "Extreme" || alert.severity === "Severe" ? "warning" : "warningTint";
  const period = formatAlertPeriod(t, alert, nowMs);
  return (
    <>
      <Touchable
        aria-label={`${alert.event}, ${period}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Notice isAlert title={alert.event} message={period} tone={tone} style={styles.notice} />
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={TONES[tone].foreground} />
        </View>
      </Touchable>
      {isOpen && (
        <AlertSheet alert={alert} period={period} tone={tone} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function AlertList({ view, nowMs }: { view: WeatherView; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  if (view.alertsAvailable && view.alerts.length === 0) {
    return (
      <PillRow>
        {view.ageMs < MAX_NO_ALERTS_AGE_MS ? (
          <Pill icon="check" tone="primaryTint" label={t("weather.alerts.none")} />
        ) : (
          <Pill icon="help-circle-outline" label={t("weather.alerts.noneSaved")} />
        )}
      </PillRow>
    );
  }
  return (
    <View style={styles.list}>
      {view.alerts.map((alert) => (
        <AlertButton key={alert.id} alert={alert} nowMs={nowMs} />
      ))}
      {!view.alertsAvailable && (
        <Notice
          tone="neutral"
          icon="help-circle-outline"
          title={t("weather.alerts.unavailableTitle")}
          message={t("weather.alerts.unavailableMessage")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  button: { justifyContent: "center" },
  notice: { paddingRight: TOUCH_SIZE.regular },
  chevron: { position: "absolute", right: SPACING.md },
});

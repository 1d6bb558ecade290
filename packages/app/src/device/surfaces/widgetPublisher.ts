import { DAY_MS } from "@slipface/shared/units";
import type { Widget } from "expo-widgets";
import { Platform } from "react-native";
import type { Clock } from "../../services/devices";
import type { WidgetPublisher } from "../../services/surfaces/surfaceDevices";
import { actionsWidget, campWidget, weatherWidget } from "../../widgets/homeWidgets";
import { buildLayoutProps, type LayoutProps } from "../../widgets/widgetTheme";

/** expo-widgets has iOS reload a timeline that has ended, which spends the budget on the same content. */
const TIMELINE_DURATION_MS = 30 * DAY_MS;

/** The entry at `staleAtMs` grays the reading without a reload. Date would truncate a fractional time. */
function listEntryTimesMs(nowMs: number, staleAtMs: number): number[] {
  const endMs = nowMs + TIMELINE_DURATION_MS;
  return staleAtMs > nowMs ? [nowMs, Math.ceil(staleAtMs), endMs] : [nowMs, endMs];
}

export function createWidgetPublisher(clock: Clock): WidgetPublisher {
  const publishedJsonByWidget = new Map<object, string>();

  function publishContent<Content>(
    widget: Widget<LayoutProps<Content>>,
    content: Content,
    staleAtMs = 0,
  ): void {
    // Each widget has its own reload budget.
    const contentJson = JSON.stringify(content);
    if (contentJson === publishedJsonByWidget.get(widget)) return;

    const props = buildLayoutProps(content);
    if (Platform.OS === "ios") {
      const entryTimesMs = listEntryTimesMs(clock.getNowMs(), staleAtMs);
      widget.updateTimeline(entryTimesMs.map((timeMs) => ({ date: new Date(timeMs), props })));
    } else {
      widget.updateSnapshot(props);
    }
    publishedJsonByWidget.set(widget, contentJson);
  }

  return {
    publishSnapshot({ camp, weather, buttons }) {
      publishContent(campWidget, camp, camp.time?.staleAtMs);
      publishContent(weatherWidget, weather, weather.time?.staleAtMs);
      publishContent(actionsWidget, buttons);
    },
  };
}

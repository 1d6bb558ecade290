// The native build also evaluates this module, for widgets that are added before the app has run.
// There, only relative imports and expo-widgets resolve.
import { createWidget } from "expo-widgets";
import { camp } from "../i18n/en/camp";
import { common } from "../i18n/en/common";
import { surfaces } from "../i18n/en/surfaces";
import type {
  SurfaceIcon,
  WidgetReading,
  WidgetSnapshot,
} from "../services/surfaces/surfaceDevices";
import { ActionsWidget, ReadingWidget } from "./layouts";
import { buildLayoutProps } from "./widgetTheme";

const APP_URL = "slipface://";
const PROMPT = surfaces.widgets.openApp;
const INITIAL_BUTTONS: WidgetSnapshot["buttons"] = [{ url: APP_URL, icon: "camp", label: PROMPT }];

function buildInitialReading(icon: SurfaceIcon, title: string): WidgetReading {
  return {
    url: APP_URL,
    icon,
    title,
    headline: PROMPT,
    isPrompt: true,
    summary: PROMPT,
    details: [],
  };
}

// The names match those in plugins/withSurfaces.js.
export const campWidget = createWidget(
  "CampWidget",
  ReadingWidget,
  buildLayoutProps(buildInitialReading("camp", camp.name)),
);
export const weatherWidget = createWidget(
  "WeatherWidget",
  ReadingWidget,
  buildLayoutProps(buildInitialReading("weather", common.tabs.weather)),
);
export const actionsWidget = createWidget(
  "ActionsWidget",
  ActionsWidget,
  buildLayoutProps(INITIAL_BUTTONS),
);

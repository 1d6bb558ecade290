import type { Unsubscribe } from "../devices";
import type { ActionRequest, ButtonActionName } from "../externalActions/externalAction";

export type SurfaceIcon =
  | "arrived"
  | "camp"
  | "closure"
  | "compass"
  | "record"
  | "sunset"
  | "waiting"
  | "warning"
  | "waypoint"
  | "weather"
  | "wind";

export interface GuidanceWarning {
  kind: "closure" | "warning";
  text: string;
}

/** Every text is formatted, because a layout runs outside the app. */
export interface GuidanceContent {
  url: string;
  title: string;
  distance: string;
  /** Empty when there is no direction. */
  bearing: string;
  caption: string;
  spokenDistance: string;
  icon: "arrow" | "arrived" | "waiting";
  /** Clockwise from the top of the screen. */
  arrowDeg: number;
  warnings: GuidanceWarning[];
  isStale: boolean;
  /** When the content goes stale unless it is updated; null if it is stale or has no fix. */
  staleAtMs: number | null;
  /** Replaces `caption` once the content is stale. */
  staleCaption: string;
}

/** Guidance on the lock screen: a Live Activity or an ongoing notification. */
export interface GuidanceSurface {
  /** Takes over a surface that is already shown. Rejects if the system refuses. */
  start: (content: GuidanceContent) => Promise<void>;
  /** Never brings back a surface that the rider dismissed, and may reject in that case. */
  update: (content: GuidanceContent) => Promise<void>;
  stop: () => Promise<void>;
}

/** Widget content holds no null, which the property list that iOS stores it in cannot represent. */
export interface WidgetReading {
  url: string;
  icon: SurfaceIcon;
  title: string;
  headline: string;
  /** True when `headline` is a call to action and not a figure. */
  isPrompt: boolean;
  /** The reading in one line. */
  summary: string;
  details: { icon: SurfaceIcon; text: string }[];
  time?: { measuredAtMs: number; staleAtMs: number; text: string; ageSuffix: string };
}

export interface WidgetButton {
  url: string;
  icon: SurfaceIcon;
  label: string;
}

export interface WidgetSnapshot {
  camp: WidgetReading;
  weather: WidgetReading;
  /** The first button is the main one. */
  buttons: [WidgetButton, ...WidgetButton[]];
}

export interface WidgetPublisher {
  publishSnapshot: (snapshot: WidgetSnapshot) => void;
}

export interface VoiceDestination {
  id: string;
  title: string;
  synonyms: string[];
}

/** Widgets, controls, shortcuts and voice commands. */
export interface ActionSource {
  /** Delivers the requests that were made before the app started, then new ones, at least once each. */
  subscribe: (listener: (request: ActionRequest) => void) => Unsubscribe;
  /** Returns the URL that a widget opens to request the action `name`. */
  buildActionUrl: (name: ButtonActionName, linkToken: string) => string;
  publishDestinations: (destinations: VoiceDestination[]) => Promise<void>;
}

export interface SurfaceDevices {
  actions: ActionSource;
  guidance: GuidanceSurface;
  widgets: WidgetPublisher;
}

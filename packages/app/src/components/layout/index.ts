export * from "./PanelScreen";
export * from "./Screen";
export * from "./ScreenFooter";
export * from "./TopOverlay";

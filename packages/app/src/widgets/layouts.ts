// The iOS layouts. Android resolves layouts.android.ts, since each set imports its platform's native views.
export { ActionsWidget } from "./ios/ActionsWidget";
export { ReadingWidget } from "./ios/ReadingWidget";

export { ActionsWidget } from "./android/ActionsWidget";
export { ReadingWidget } from "./android/ReadingWidget";

export { NativeMapView } from "./NativeMapView";

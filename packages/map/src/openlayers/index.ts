export { OpenLayersMapView } from "./OpenLayersMapView";

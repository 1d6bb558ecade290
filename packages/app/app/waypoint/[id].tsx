export { WaypointDetailScreen as default } from "../../src/screens/waypoints/WaypointDetailScreen";

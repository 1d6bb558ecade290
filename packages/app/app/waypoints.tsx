export { WaypointsScreen as default } from "../src/screens/waypoints/WaypointsScreen";
